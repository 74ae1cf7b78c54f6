import React from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { TextField } from '../../components/TextField';

type FormTextFieldProps<Values extends Record<string, string>> = Omit<
  React.ComponentProps<typeof TextField>,
  'value' | 'onChangeText'
> & {
  control: Control<Values, unknown, Values>;
  name: Path<Values>;
};

/** A `TextField` bound to the field `name` of a form. The field's own error precedes `error`. */
export function FormTextField<Values extends Record<string, string>>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values>): React.ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
