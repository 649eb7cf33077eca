import {unpublishVisitSchema} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@components/Dialog/Dialog';
import {Notice} from '@components/Notice/Notice';
import {FormTextField} from '@components/TextField/FormTextField';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {showToast} from '@store/toastStore';

export function UnpublishDialog({visitId, onClose}: {visitId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const {unpublishVisit} = useRecordWrites();
  const {control, submit, isSubmitting, formError} = useSchemaForm({
    schema: unpublishVisitSchema,
    defaultValues: {reason: ''},
    async onSubmit({reason}) {
      await unpublishVisit(visitId, reason);
      showToast('success', t('admin.publish.unpublished'));
      onClose();
    },
  });
  return (
    <Dialog
      icon="eye-off"
      title={t('admin.publish.unpublishTitle')}
      message={t('admin.publish.unpublishMessage')}
      confirm={{
        variant: 'danger',
        label: t('admin.publish.unpublish'),
        isBusy: isSubmitting,
        onPress: submit,
      }}
      onCancel={onClose}
    >
      <FormTextField control={control} name="reason" label={t('fields.reason')} multiline />
      {formError !== undefined && <Notice tone="red" message={formError} />}
    </Dialog>
  );
}
