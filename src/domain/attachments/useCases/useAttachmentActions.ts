import {useAccount} from '@infra/account';

import {pickAttachmentFile} from '../attachmentFiles';
import {deleteAttachment, updateAttachment, uploadAttachment} from '../attachmentService';

export function useAttachmentActions() {
  const account = useAccount();
  return {
    pickFile: pickAttachmentFile.bind(null, account),
    uploadAttachment: uploadAttachment.bind(null, account),
    updateAttachment: updateAttachment.bind(null, account),
    deleteAttachment: deleteAttachment.bind(null, account),
  };
}
