import {useTranslation} from 'react-i18next';

import {DateField} from '@components/DateField/DateField';
import {SelectField} from '@components/SelectField/SelectField';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {TextField, type TextFieldProps} from '@components/TextField/TextField';
import type {OptionValue} from '@i18n/describeFields';

import {useFormField, type FormFieldProps} from './useFormField';

// The inputs from which every record form is built, together with those in `choiceInputs`.

export function StringInput({
  inputProps,
  ...props
}: FormFieldProps & {inputProps?: Partial<TextFieldProps>}) {
  const {value, setValue, registerInput, fieldProps} = useFormField(props);
  return (
    <TextField
      {...inputProps}
      {...fieldProps}
      ref={registerInput}
      readOnly={props.isDisabled}
      value={value ?? ''}
      onChangeText={text => setValue(text || null)}
    />
  );
}

export function IntegerInput(props: FormFieldProps<number | string | null>) {
  const {value, setValue, registerInput, fieldProps} = useFormField(props);
  // Any other text stays a string, which the schema then reports beside the field.
  const parseText = (text: string) => (/^\d{1,15}$/.test(text) ? Number(text) : text || null);
  return (
    <TextField
      {...fieldProps}
      ref={registerInput}
      inputMode="numeric"
      value={String(value ?? '')}
      onChangeText={text => setValue(parseText(text.trim()))}
    />
  );
}

export function DateInput(props: FormFieldProps) {
  const {value, setValue, registerInput, fieldProps} = useFormField(props);
  return (
    <DateField
      {...fieldProps}
      ref={registerInput}
      readOnly={props.isDisabled}
      value={value ?? ''}
      onChangeText={text => setValue(text || null)}
    />
  );
}

export function OptionInput({values, ...props}: FormFieldProps & {values: readonly OptionValue[]}) {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useFormField(props);
  const options = values.map(option => ({value: option, label: t(`enums.option.${option}`)}));
  return (
    <SelectField
      {...fieldProps}
      isDisabled={props.isDisabled}
      options={props.isOptional ? [{value: '', label: t('admin.none')}, ...options] : options}
      value={value ?? ''}
      onChange={option => setValue(option || null)}
    />
  );
}

export function BooleanInput(props: FormFieldProps<boolean>) {
  const {value, setValue, fieldProps} = useFormField(props);
  return (
    <SwitchRow
      title={fieldProps.label}
      subtitle={fieldProps.hint}
      value={value}
      onChange={setValue}
    />
  );
}
