import { useController } from 'react-hook-form';

import { TextField } from './TextField.js';

/** A `TextField` for the string `name` of a form's `control`. */
export const FormTextField = ({ control, name, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error}
      {...props}
    />
  );
};
