import {useStore} from 'zustand';

import {useAccount} from '@infra/account';
import type {OfflineIndex} from '@infra/offlineIndex';

export function useOfflineIndex<Selection>(select: (index: OfflineIndex) => Selection): Selection {
  return useStore(useAccount().offlineIndex, select);
}

export function useIsSavedOffline(documentId: string | null): boolean {
  return useOfflineIndex(({copies}) => documentId !== null && copies[documentId]?.isSaved === true);
}
