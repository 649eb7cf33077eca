import {detectFileType, type Attachment} from '@keelmark/core';

import type {Account} from '@infra/account';
import type {FileSystem} from '@infra/device/files';
import {downloadFile} from '@infra/transfers';

/** A thumbnail has no known size or hash, so a cut is detected by the missing end-of-image marker. */
async function isCompleteJpeg(files: FileSystem, path: string): Promise<boolean> {
  const bytes = await files.readHeader(path, (await files.getFileSize(path)) ?? 0);
  return detectFileType(bytes) === 'image/jpeg' && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

function getThumbnailDirectory({filesDirectory}: Account, shipId: string): string {
  return `${filesDirectory}/${shipId}/thumbnails`;
}

function getThumbnailName(attachmentId: string): string {
  return `${attachmentId}.jpg`;
}

/** Resolves to the URI of a local thumbnail, which is downloaded on first use. */
export async function loadThumbnail(account: Account, {id, shipId}: Attachment): Promise<string> {
  const {files} = account.device;
  const targetPath = `${getThumbnailDirectory(account, shipId)}/${getThumbnailName(id)}`;
  if ((await files.getFileSize(targetPath)) === null) {
    await downloadFile(account, {
      apiPath: `/attachments/${id}/thumbnail`,
      targetPath,
      isIntact: path => isCompleteJpeg(files, path),
    });
  }
  return files.getFileUri(targetPath);
}

export async function removeUnlistedThumbnails(
  account: Account,
  shipId: string,
  listedIds: readonly string[],
): Promise<void> {
  const {files} = account.device;
  const directory = getThumbnailDirectory(account, shipId);
  const listedNames = listedIds.map(getThumbnailName);
  for (const name of await files.listDirectory(directory)) {
    if (!listedNames.includes(name)) {
      await files.removePath(`${directory}/${name}`);
    }
  }
}
