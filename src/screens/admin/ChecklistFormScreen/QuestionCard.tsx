import {CHECKLIST_ANSWERS} from '@keelmark/core';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {Field} from '@components/Field/Field';
import {IconButton} from '@components/IconButton/IconButton';
import {Segments} from '@components/Segments/Segments';
import {FormTextField} from '@components/TextField/FormTextField';

interface QuestionCardProps {
  index: number;
  /** The answers and the set of questions of a published checklist are fixed. */
  isPublished: boolean;
  onRemove: () => void;
}

export function QuestionCard({index, isPublished, onRemove}: QuestionCardProps) {
  const {t} = useTranslation();
  const {control} = useFormContext();
  const {field, fieldState} = useController({name: `items.${index}.answer`});
  const position = index + 1;
  const answers = CHECKLIST_ANSWERS.filter(answer => !isPublished || answer === field.value);

  return (
    <Card>
      <FormTextField
        control={control}
        name={`items.${index}.question`}
        label={t('admin.checklist.questionNumber', {position})}
        multiline
        accessory={
          !isPublished && (
            <IconButton
              icon="delete"
              color="red"
              label={t('admin.checklist.removeQuestion', {position})}
              onPress={onRemove}
            />
          )
        }
      />
      <Field error={fieldState.error?.message}>
        <Segments
          options={answers.map(value => ({value, label: t(`enums.option.${value}`)}))}
          value={String(field.value)}
          onChange={field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name={`items.${index}.remark`}
        label={t('fields.remark')}
        isOptional
      />
    </Card>
  );
}
