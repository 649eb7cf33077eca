import {createFileName, type FileMime} from '@keelmark/core';

import type {Account} from '@infra/account';
import type {SharedFile} from '@infra/device/media';

interface NamedFile {
  path: string;
  title: string;
  mime: FileMime;
}

type FileContent = {kind: 'pdf'} | {kind: 'markdown'; text: string} | {kind: 'image'; uri: string};

/** A file on this device, with what its viewer needs. */
export type LocalFile = NamedFile & FileContent;

export async function readLocalFile(
  {device: {files}}: Account,
  file: NamedFile,
): Promise<LocalFile> {
  switch (file.mime) {
    case 'application/pdf':
      return {...file, kind: 'pdf'};
    case 'text/markdown':
      return {...file, kind: 'markdown', text: await files.readText(file.path)};
    default:
      return {...file, kind: 'image', uri: await files.getFileUri(file.path)};
  }
}

/** Other apps cannot read the data directory, so they get a temporary copy with a readable name. */
export async function copyForSharing(
  {device, temporaryDirectory}: Account,
  {path, title, mime}: NamedFile,
): Promise<SharedFile> {
  const sharedPath = `${temporaryDirectory}/shared/${createFileName(title, mime)}`;
  await device.files.copyFile(path, sharedPath);
  return {path: sharedPath, mime};
}
