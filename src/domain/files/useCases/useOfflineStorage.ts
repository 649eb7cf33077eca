import {useAccount} from '@infra/account';

import {removeAllFiles} from '../offlineCopies';
import {sumSizes} from '../savedShips';
import {useOfflineIndex} from './useOfflineIndex';

export function useOfflineStorage() {
  const account = useAccount();
  const copies = Object.values(useOfflineIndex(index => index.copies));
  return {
    fileCount: copies.length,
    sizeBytes: sumSizes(copies),
    clear: () => removeAllFiles(account),
  };
}
