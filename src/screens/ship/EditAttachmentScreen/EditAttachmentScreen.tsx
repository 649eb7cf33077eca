import type {Attachment} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {LeaveDialog} from '@components/Dialog/LeaveDialog';
import {FormScreen} from '@components/FormScreen/FormScreen';
import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import {useAttachment} from '@domain/attachments/useCases/useAttachment';
import type {RouteProps} from '@routes/routeTypes';

import {AttachmentFields} from '../shared/AttachmentFields';
import {useEditAttachmentForm} from './useEditAttachmentForm';

function EditAttachmentForm({attachment}: {attachment: Attachment}) {
  const {t} = useTranslation();
  const {form, guard} = useEditAttachmentForm(attachment);
  return (
    <FormScreen title={t('attachments.editTitle')} submitLabel={t('common.save')} submission={form}>
      <AttachmentFields control={form.control} />
      <LeaveDialog guard={guard} />
    </FormScreen>
  );
}

export function EditAttachmentScreen({route}: RouteProps<'EditAttachment'>) {
  const {t} = useTranslation();
  const resource = useAttachment(route.params.shipId, route.params.attachmentId);
  return resource.data ? (
    <EditAttachmentForm attachment={resource.data} />
  ) : (
    <PlaceholderScreen title={t('attachments.editTitle')} resource={resource} />
  );
}
