import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {FieldName} from '@i18n/describeFields';

export interface FormFieldProps<Value = string | null> {
  name: FieldName;
  /** Replaces the field's usual label. */
  label?: string;
  hint?: string;
  isOptional?: boolean;
  isDisabled?: boolean;
  /** Called after the user changes the value. */
  onChanged?: (value: Value) => void;
}

/** Binds a field of the surrounding record form. An empty value is null. */
export function useFormField<Value>({
  name,
  label,
  hint,
  isOptional,
  onChanged,
}: FormFieldProps<Value>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  return {
    value: field.value as Value,
    setValue: (value: Value) => {
      field.onChange(value);
      onChanged?.(value);
    },
    registerInput: field.ref,
    fieldProps: {
      label: label ?? t(`fields.${name}`),
      hint,
      isOptional,
      error: fieldState.error?.message,
    },
  };
}
