import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

export interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormControlProps<Values, Output> & TextFieldProps) {
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
