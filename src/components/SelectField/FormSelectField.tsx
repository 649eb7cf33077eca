import type {ComponentProps} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import type {FormControlProps} from '../TextField/FormTextField';
import {SelectField} from './SelectField';

type SelectProps = Omit<ComponentProps<typeof SelectField>, 'value' | 'onChange'>;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormControlProps<Values, Output> & SelectProps) {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
