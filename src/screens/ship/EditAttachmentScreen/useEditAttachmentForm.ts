import {createAttachmentSchema, type Attachment} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAttachmentActions} from '@domain/attachments/useCases/useAttachmentActions';
import {useLeaveGuard, type LeaveGuard} from '@hooks/useLeaveGuard';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {showToast} from '@store/toastStore';

export function useEditAttachmentForm(attachment: Attachment) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {updateAttachment} = useAttachmentActions();
  const {title, category, note} = attachment;

  const form = useSchemaForm({
    schema: createAttachmentSchema,
    defaultValues: {title, category, note: note ?? ''},
    async onSubmit(input) {
      await updateAttachment(attachment, input);
      showToast('success', t('attachments.saved'));
      guard.markSaved();
      navigation.goBack();
    },
  });
  const guard: LeaveGuard = useLeaveGuard(form.isDirty);
  return {form, guard};
}
