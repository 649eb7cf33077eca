import {useAttachment} from '@domain/attachments/useCases/useAttachment';
import {selectResource} from '@infra/resourceState';
import type {RouteProps} from '@routes/routeTypes';

import {RemoteFileViewer} from '../FileViewer/RemoteFileViewer';

export function AttachmentScreen({route}: RouteProps<'Attachment'>) {
  const {shipId, attachmentId} = route.params;
  const resource = selectResource(useAttachment(shipId, attachmentId), attachment => ({
    ...attachment,
    collection: 'attachments' as const,
  }));
  return <RemoteFileViewer resource={resource} />;
}
