import { ProfileChips } from '../ProfileChips.js';
import { Field } from './Field.js';

/** Chooses a family profile. `value` is its id. */
export const ProfileField = ({ value, onChange, ...fieldProps }) => (
  <Field {...fieldProps}>
    <ProfileChips selectedId={value} onSelect={onChange} />
  </Field>
);
