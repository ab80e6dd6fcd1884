import { useController } from 'react-hook-form';

/**
 * Binds `component`, a field with `value`, `onChange` and `error` such as `ChoiceField`,
 * `DateField` or `SwitchRow`, to `name` of a form's `control`.
 */
export const FormField = ({ component: Component, control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Component value={field.value} onChange={field.onChange} error={fieldState.error} {...props} />
  );
};
