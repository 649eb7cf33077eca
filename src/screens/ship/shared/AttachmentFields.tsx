import {
  ATTACHMENT_CATEGORIES,
  type createAttachmentSchema,
  type CreateAttachmentInput,
} from '@keelmark/core';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {FormSelectField} from '@components/SelectField/FormSelectField';
import {FormTextField} from '@components/TextField/FormTextField';

type AttachmentControl = Control<
  z.input<typeof createAttachmentSchema>,
  unknown,
  CreateAttachmentInput
>;

export function AttachmentFields({control}: {control: AttachmentControl}) {
  const {t} = useTranslation();
  const categories = ATTACHMENT_CATEGORIES.map(value => ({
    value,
    label: t(`enums.option.${value}`),
  }));
  return (
    <>
      <FormTextField control={control} name="title" label={t('attachments.title')} />
      <FormSelectField
        control={control}
        name="category"
        label={t('attachments.category')}
        options={categories}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('attachments.note')}
        isOptional
        multiline
      />
    </>
  );
}
