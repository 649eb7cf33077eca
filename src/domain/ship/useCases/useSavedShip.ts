import type {ShipStatus} from '@keelmark/core';
import {useIsMutating} from '@tanstack/react-query';

import {useAccount} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';

import {markShipSaved, removeCopies} from '../../files/offlineCopies';
import {isFileSaved, listFilesToKeep, saveShipFiles, sumSizes} from '../../files/savedShips';
import {useOfflineIndex} from '../../files/useCases/useOfflineIndex';
import {useShipList} from './useShipSection';

export function useSavedShip({ship, certificates}: ShipStatus) {
  const account = useAccount();
  const documents = useShipList(ship.id, 'documents').data;
  const {copies, savedShipIds} = useOfflineIndex(index => index);
  const files = listFilesToKeep(certificates, documents ?? []);
  const savedFiles = files.filter(file => isFileSaved(copies, file));

  return {
    isRequested: savedShipIds.includes(ship.id),
    isDownloading: useIsMutating({mutationKey: queryKeys.shipDownload(ship.id)}) > 0,
    fileCount: files.length,
    savedCount: savedFiles.length,
    totalBytes: sumSizes(files),
    savedBytes: sumSizes(savedFiles),
    save: () => {
      markShipSaved(account, ship.id, true);
      return saveShipFiles(account, ship.id, files);
    },
    remove: () => {
      markShipSaved(account, ship.id, false);
      return removeCopies(
        account,
        copy => copy.shipId === ship.id && copy.collection === 'documents',
      );
    },
  };
}
