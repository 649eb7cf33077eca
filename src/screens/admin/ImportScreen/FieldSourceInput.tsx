import type {ImportField, ImportLayout} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {SelectField} from '@components/SelectField/SelectField';
import {TextField} from '@components/TextField/TextField';
import {useIsWideLayout} from '@hooks/useIsWideLayout';
import {describeFieldValue} from '@i18n/describeFields';

import type {FieldSource} from './useImportSteps';

const NO_SOURCE = 'none';
const FIXED_SOURCE = 'fixed';
const MAX_EXAMPLE_LENGTH = 60;

interface FixedValueInputProps {
  field: ImportField;
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

function FixedValueInput({field, value, hasError, onChange}: FixedValueInputProps) {
  const {t} = useTranslation();
  const input = {
    value,
    label: t('imports.fixedValueOf', {field: field.heading}),
    error: hasError ? t('imports.valueRequired') : undefined,
  };
  const choices = field.type === 'boolean' ? ['yes', 'no'] : field.enumValues;
  if (!choices) {
    const placeholder = field.type === 'date' ? t('common.datePlaceholder') : undefined;
    return <TextField {...input} placeholder={placeholder} onChangeText={onChange} />;
  }
  const options = [
    {value: '', label: t('common.choose')},
    ...choices.map(choice => ({value: choice, label: describeFieldValue('kind', choice)})),
  ];
  return <SelectField {...input} options={options} onChange={onChange} />;
}

interface FieldSourceInputProps {
  field: ImportField;
  headings: ImportLayout['headings'];
  source: FieldSource;
  hasError: boolean;
  onChange: (source: FieldSource) => void;
}

/** Chooses a field's column or fixed value. Its label is the heading that the template has. */
export function FieldSourceInput(props: FieldSourceInputProps) {
  const {field, headings, source, hasError, onChange} = props;
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const columnIndex = headings.findIndex(({heading}) => heading === source.heading);
  const example = headings[columnIndex]?.example.slice(0, MAX_EXAMPLE_LENGTH);
  const exampleHint = example ? t('imports.example', {example}) : t('imports.emptyColumn');
  const otherSource = source.fixedValue === undefined ? NO_SOURCE : FIXED_SOURCE;

  return (
    <Box width={isWide ? '48%' : '100%'} gap="xs">
      <SelectField
        label={field.heading}
        hint={example === undefined ? undefined : exampleHint}
        error={hasError && otherSource === NO_SOURCE ? t('imports.sourceRequired') : undefined}
        options={[
          {value: NO_SOURCE, label: t('imports.notImported')},
          {value: FIXED_SOURCE, label: t('imports.fixedValue')},
          ...headings.map(({heading}, index) => ({value: String(index), label: heading})),
        ]}
        value={columnIndex === -1 ? otherSource : String(columnIndex)}
        onChange={value =>
          onChange(
            value === FIXED_SOURCE
              ? {fixedValue: source.fixedValue ?? ''}
              : {heading: headings[Number(value)]?.heading},
          )
        }
      />
      {source.fixedValue !== undefined && (
        <FixedValueInput
          field={field}
          value={source.fixedValue}
          hasError={hasError}
          onChange={fixedValue => onChange({fixedValue})}
        />
      )}
    </Box>
  );
}
