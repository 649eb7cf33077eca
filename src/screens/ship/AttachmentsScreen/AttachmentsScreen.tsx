import {MAX_ATTACHMENT_COUNT} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {DeleteDialog} from '@components/Dialog/DeleteDialog';
import {Notice} from '@components/Notice/Notice';
import {ResourceList} from '@components/Resource/ResourceList';
import type {ShipTabProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {AttachmentCard} from './AttachmentCard';
import {useAttachmentsScreen} from './useAttachmentsScreen';

export function AttachmentsScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const {resource, isOffline, isCompanyUser, isFull, deletionTarget, ...screen} =
    useAttachmentsScreen(shipId);
  const addButton = {
    label: t('attachments.add'),
    isDisabled: isOffline || isFull,
    onPress: screen.openAdd,
  };

  return (
    <ShipScreen
      shipId={shipId}
      title={t('ship.tabs.Attachments')}
      resource={resource}
      floatingButton={isCompanyUser && screen.hasAccess ? addButton : undefined}
    >
      {isOffline && (
        <Notice isStrip tone="grey" icon="pencil-off" message={t('attachments.readOnly')} />
      )}
      {isCompanyUser && isFull && (
        <Notice
          isStrip
          tone="amber"
          message={t('attachments.limitReached', {count: MAX_ATTACHMENT_COUNT})}
        />
      )}
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getId}
        empty={{
          icon: 'paperclip',
          title: t('attachments.empty'),
          message: isCompanyUser ? t('attachments.emptyHint') : undefined,
        }}
        renderItem={attachment => (
          <AttachmentCard
            attachment={attachment}
            showsCompany={!isCompanyUser}
            onOpen={screen.openFile}
            onRename={screen.openRename}
            onDelete={screen.setDeletionTarget}
          />
        )}
      />
      {deletionTarget && (
        <DeleteDialog
          title={t('attachments.deleteTitle')}
          message={t('attachments.deleteMessage', {title: deletionTarget.title})}
          onDelete={() => screen.confirmDeletion(deletionTarget)}
          onClose={() => screen.setDeletionTarget(null)}
        />
      )}
    </ShipScreen>
  );
}
