import {COMPANY_ROLES, MAX_ATTACHMENT_COUNT, type Attachment} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttachmentActions} from '@domain/attachments/useCases/useAttachmentActions';
import {useHasRole} from '@domain/session/useCases/useProfile';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {useIsOffline} from '@store/connectivityStore';
import {showToast} from '@store/toastStore';

export function useAttachmentsScreen(shipId: string) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const resource = useShipList(shipId, 'attachments');
  const {deleteAttachment} = useAttachmentActions();
  const [deletionTarget, setDeletionTarget] = useState<Attachment | null>(null);

  return {
    resource,
    isOffline: useIsOffline(),
    isCompanyUser: useHasRole(COMPANY_ROLES),
    hasAccess: resource.failure !== 'forbidden' && resource.failure !== 'not_found',
    isFull: (resource.data?.length ?? 0) >= MAX_ATTACHMENT_COUNT,
    openAdd: () => navigation.navigate('AddAttachment', {shipId}),
    openFile: ({id}: Attachment) => navigation.navigate('Attachment', {shipId, attachmentId: id}),
    openRename: ({id}: Attachment) =>
      navigation.navigate('EditAttachment', {shipId, attachmentId: id}),
    deletionTarget,
    setDeletionTarget,
    confirmDeletion: async (attachment: Attachment) => {
      await deleteAttachment(attachment);
      showToast('success', t('attachments.deleted'));
    },
  };
}
