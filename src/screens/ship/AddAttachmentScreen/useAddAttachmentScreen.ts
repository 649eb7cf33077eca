import {createAttachmentSchema} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {AttachmentSource} from '@domain/attachments/attachmentFiles';
import {useAttachmentActions} from '@domain/attachments/useCases/useAttachmentActions';
import {suggestTitle, type StagedFile} from '@domain/files/pickedFiles';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useLeaveGuard, type LeaveGuard} from '@hooks/useLeaveGuard';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {useUploadProgress} from '@hooks/useUploadProgress';
import {describeError} from '@i18n/describeError';
import {useDevice} from '@infra/device/deviceContext';
import {showToast} from '@store/toastStore';

export function useAddAttachmentScreen(shipId: string) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {generateUuid} = useDevice();
  const {pickFile, uploadAttachment} = useAttachmentActions();
  const upload = useUploadProgress();
  // The id belongs to the file, so every retry of one file names the same attachment.
  const [selection, setSelection] = useState<{id: string; file: StagedFile}>();
  const [fileError, setFileError] = useState<string>();

  const form = useSchemaForm({
    schema: createAttachmentSchema,
    defaultValues: {title: '', category: 'general', note: ''},
    async onSubmit(input) {
      if (!selection) {
        setFileError(current => current ?? t('attachments.fileRequired'));
        return;
      }
      await upload.runUpload(controls =>
        uploadAttachment({...controls, ...selection, shipId, input}),
      );
      showToast('success', t('attachments.uploaded'));
      guard.markSaved();
      navigation.goBack();
    },
  });
  const guard: LeaveGuard = useLeaveGuard(form.isDirty || selection !== undefined);

  const picking = useMutation({
    mutationFn: (source: AttachmentSource) => pickFile(source),
    onError(error) {
      setSelection(undefined);
      setFileError(describeError(error));
    },
    onSuccess(file) {
      if (file) {
        setSelection({id: generateUuid(), file});
        setFileError(undefined);
        form.form.setValue('title', form.form.getValues('title') || suggestTitle(file));
      }
    },
  });

  return {
    shipName: useShipStatus(shipId).data?.ship.name,
    form,
    guard,
    upload,
    file: selection?.file,
    fileError,
    picking,
  };
}
