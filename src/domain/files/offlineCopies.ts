import {FILE_EXTENSIONS, type FileMime} from '@keelmark/core';
import {z} from 'zod';

import {hasErrorCode} from '@api/requestError';
import type {Account} from '@infra/account';
import type {FileCollection, OfflineCopy} from '@infra/offlineIndex';
import {downloadFile, type TransferControls} from '@infra/transfers';

/** The space that copies may take when they were only viewed, not saved. */
const MAX_UNSAVED_BYTES = 200 * 1024 * 1024;

/** A document or attachment, as far as downloading it is concerned. */
export interface RemoteFile {
  collection: FileCollection;
  id: string;
  shipId: string;
  title: string;
  mime: FileMime;
  sizeBytes: number;
  sha256: string;
}

export interface OpenedCopy {
  copy: OfflineCopy;
  isFromCache: boolean;
}

export function getCopyPath(
  {filesDirectory}: Account,
  {localPath}: Pick<OfflineCopy, 'localPath'>,
): string {
  return `${filesDirectory}/${localPath}`;
}

function listCopies({offlineIndex}: Account): OfflineCopy[] {
  return Object.values(offlineIndex.getState().copies);
}

function recordCopy({offlineIndex}: Account, copy: OfflineCopy): void {
  offlineIndex.setState(({copies}) => ({copies: {...copies, [copy.documentId]: copy}}));
}

/** Entries go before their files, so the index never lists a copy that is gone. */
export async function removeCopies(
  account: Account,
  shouldRemove: (copy: OfflineCopy) => boolean,
): Promise<void> {
  const removed = listCopies(account).filter(shouldRemove);
  if (removed.length === 0) {
    return;
  }
  const kept = listCopies(account).filter(copy => !removed.includes(copy));
  account.offlineIndex.setState({
    copies: Object.fromEntries(kept.map(copy => [copy.documentId, copy])),
  });
  for (const copy of removed) {
    await account.device.files.removePath(getCopyPath(account, copy));
  }
}

export function removeCopy(account: Account, documentId: string): Promise<void> {
  return removeCopies(account, copy => copy.documentId === documentId);
}

export function markCopySaved(account: Account, documentId: string, isSaved: boolean): void {
  const copy = account.offlineIndex.getState().copies[documentId];
  if (copy && copy.isSaved !== isSaved) {
    recordCopy(account, {...copy, isSaved});
  }
}

function evictUnsavedCopies(account: Account): Promise<void> {
  const newestFirst = listCopies(account)
    .filter(copy => !copy.isSaved)
    .sort((left, right) => right.downloadedAt - left.downloadedAt);
  let totalBytes = 0;
  const excess = newestFirst.filter(copy => {
    totalBytes += copy.sizeBytes;
    return totalBytes > MAX_UNSAVED_BYTES;
  });
  return removeCopies(account, copy => excess.includes(copy));
}

/** Returns the indexed copy if its file is still there, and drops the entry if it is not. */
async function findCopy(account: Account, documentId: string): Promise<OfflineCopy | undefined> {
  const copy = account.offlineIndex.getState().copies[documentId];
  if (
    copy &&
    (await account.device.files.getFileSize(getCopyPath(account, copy))) !== copy.sizeBytes
  ) {
    await removeCopy(account, documentId);
    return undefined;
  }
  return copy;
}

function getLocalPath({shipId, id, mime}: RemoteFile): string {
  return `${shipId}/${id}.${FILE_EXTENSIONS[mime]}`;
}

/** Adds a file that has arrived at its local path to the index. */
async function indexCopy(account: Account, file: RemoteFile): Promise<OfflineCopy> {
  const {collection, id, shipId, sizeBytes, sha256} = file;
  const isSaved = account.offlineIndex.getState().copies[id]?.isSaved ?? false;
  const copy = {
    documentId: id,
    collection,
    shipId,
    localPath: getLocalPath(file),
    sizeBytes,
    sha256,
    isSaved,
    downloadedAt: Date.now(),
  };
  recordCopy(account, copy);
  await evictUnsavedCopies(account);
  return copy;
}

async function downloadCopy(
  account: Account,
  file: RemoteFile,
  controls: TransferControls,
): Promise<OfflineCopy> {
  const {collection, id, sizeBytes, sha256} = file;
  const {files} = account.device;
  await downloadFile(account, {
    ...controls,
    apiPath: `/${collection}/${id}/file`,
    targetPath: getCopyPath(account, {localPath: getLocalPath(file)}),
    isIntact: async path =>
      (await files.getFileSize(path)) === sizeBytes && (await files.computeSha256(path)) === sha256,
  });
  return indexCopy(account, file);
}

/** Keeps the uploaded file at `sourcePath` as the copy of `file`, which saves downloading it. */
export async function adoptCopy(
  account: Account,
  file: RemoteFile,
  sourcePath: string,
): Promise<void> {
  await account.device.files.moveFile(
    sourcePath,
    getCopyPath(account, {localPath: getLocalPath(file)}),
  );
  await indexCopy(account, file);
}

/** Returns the copy of `file` on this device, downloading it when it is missing or has changed. */
export async function openCopy(
  account: Account,
  file: RemoteFile,
  controls: TransferControls = {},
): Promise<OpenedCopy> {
  const cached = await findCopy(account, file.id);
  if (cached?.sha256 === file.sha256) {
    return {copy: cached, isFromCache: true};
  }
  try {
    return {copy: await downloadCopy(account, file, controls), isFromCache: false};
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      await removeCopy(account, file.id);
    }
    if (cached && hasErrorCode(error, 'offline')) {
      return {copy: cached, isFromCache: true};
    }
    throw error;
  }
}

/** Asks the server about each copy that is absent from `listedIds`, and removes it on a 404. */
export async function removeWithdrawnCopies(
  account: Account,
  shipId: string,
  collection: FileCollection,
  listedIds: readonly string[],
): Promise<void> {
  const unlisted = listCopies(account).filter(
    copy =>
      copy.shipId === shipId &&
      copy.collection === collection &&
      !listedIds.includes(copy.documentId),
  );
  for (const {documentId} of unlisted) {
    try {
      await account.api.request('GET', `/${collection}/${documentId}`, z.object({id: z.string()}));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      await removeCopy(account, documentId);
    }
  }
}

export function markShipSaved({offlineIndex}: Account, shipId: string, isSaved: boolean): void {
  const otherIds = offlineIndex.getState().savedShipIds.filter(id => id !== shipId);
  offlineIndex.setState({savedShipIds: isSaved ? [...otherIds, shipId] : otherIds});
}

/** Removes the ship's copies and thumbnails, and stops keeping it offline. */
export async function removeShipFiles(account: Account, shipId: string): Promise<void> {
  markShipSaved(account, shipId, false);
  await removeCopies(account, copy => copy.shipId === shipId);
  await account.device.files.removePath(`${account.filesDirectory}/${shipId}`);
}

export async function removeAllFiles(account: Account): Promise<void> {
  account.offlineIndex.setState({copies: {}, savedShipIds: []});
  await account.device.files.removePath(account.filesDirectory);
}
