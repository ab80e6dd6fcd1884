import { InputBox } from '../InputBox.js';
import { Field } from './Field.js';

/** A labelled text input. Other props, such as `inputMode`, go to the input. */
export const TextField = ({ label, hint, error, isOptional, fill, ...inputProps }) => (
  <Field label={label} hint={hint} error={error} isOptional={isOptional} fill={fill}>
    <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
  </Field>
);
