import {useAccount} from '@infra/account';

import {copyForSharing, type LocalFile} from '../localFile';

export function useFileSharing() {
  const account = useAccount();
  const {sharing} = account.device;
  return {
    shareFile: async (file: LocalFile) => sharing.shareFile(await copyForSharing(account, file)),
    openInSystemViewer: async (file: LocalFile) =>
      sharing.openInSystemViewer(await copyForSharing(account, file)),
  };
}
