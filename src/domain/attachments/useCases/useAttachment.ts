import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

import {useShipList} from '../../ship/useCases/useShipSection';

export function useAttachment(shipId: string, attachmentId: string) {
  return selectResource(useShipList(shipId, 'attachments'), attachments =>
    findById(attachments, attachmentId),
  );
}
