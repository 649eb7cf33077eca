import {useAccount} from '@infra/account';

import {readLocalFile} from '../localFile';
import {getCopyPath, markCopySaved, openCopy, type RemoteFile} from '../offlineCopies';
import {useFileLoader} from './useFileLoader';
import {useIsSavedOffline} from './useOfflineIndex';

/** Opens `file` from the device, or downloads it first. */
export function useOpenedFile(file: RemoteFile) {
  const account = useAccount();
  const loader = useFileLoader(async controls => {
    const opened = await openCopy(account, file, controls);
    const path = getCopyPath(account, opened.copy);
    return {
      ...opened,
      localFile: await readLocalFile(account, {path, title: file.title, mime: file.mime}),
    };
  });
  return {
    ...loader,
    isSaved: useIsSavedOffline(file.id),
    setSaved: (isSaved: boolean) => markCopySaved(account, file.id, isSaved),
  };
}
