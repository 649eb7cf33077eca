import {isCurrentCertificate, type Certificate, type ShipDocument} from '@keelmark/core';
import {MutationObserver} from '@tanstack/react-query';

import {hasErrorCode} from '@api/requestError';
import type {Account} from '@infra/account';
import type {OfflineIndex} from '@infra/offlineIndex';
import {queryKeys} from '@infra/queryKeys';

import {isReport} from '../ship/shipSections';
import {markCopySaved, openCopy, removeCopy, type RemoteFile} from './offlineCopies';

export function sumSizes(files: readonly {sizeBytes: number}[]): number {
  return files.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}

/** What "Save ship offline" keeps: the copy of each current certificate, and every report. */
export function listFilesToKeep(
  certificates: readonly Certificate[],
  documents: readonly ShipDocument[],
): RemoteFile[] {
  const currentCopyIds = certificates
    .filter(isCurrentCertificate)
    .map(({documentId}) => documentId);
  return [
    ...documents.filter(({id}) => currentCopyIds.includes(id)),
    ...documents.filter(isReport),
  ].map(document => ({...document, collection: 'documents'}));
}

export function isFileSaved(copies: OfflineIndex['copies'], {id, sha256}: RemoteFile): boolean {
  return copies[id]?.isSaved === true && copies[id].sha256 === sha256;
}

async function saveFiles(
  account: Account,
  shipId: string,
  files: readonly RemoteFile[],
): Promise<void> {
  const isShipSaved = () => account.offlineIndex.getState().savedShipIds.includes(shipId);
  const failures: unknown[] = [];
  for (const file of files) {
    if (!isShipSaved()) {
      return;
    }
    try {
      await openCopy(account, file);
    } catch (error) {
      if (hasErrorCode(error, 'offline') || hasErrorCode(error, 'cancelled')) {
        throw error;
      }
      // One damaged file must not keep the others off the device.
      failures.push(error);
    }
    if (isShipSaved()) {
      markCopySaved(account, file.id, true);
    } else {
      await removeCopy(account, file.id);
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}

/**
 * Saves those of `files` that the device lacks, so a later call carries on after a failure. Runs
 * for one ship are serialized, and screens observe them as a mutation.
 */
export function saveShipFiles(
  account: Account,
  shipId: string,
  files: readonly RemoteFile[],
): Promise<void> {
  const observer = new MutationObserver(account.queryClient, {
    mutationKey: queryKeys.shipDownload(shipId),
    scope: {id: shipId},
    mutationFn: () => saveFiles(account, shipId, files),
  });
  return observer.mutate().finally(() => observer.reset());
}
