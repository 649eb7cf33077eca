import {FILE_EXTENSIONS, type FileMime} from '@keelmark/core';

import type {Account} from '@infra/account';
import {downloadFile, type TransferControls} from '@infra/transfers';

interface GeneratedFile {
  apiPath: string;
  title: string;
  mime: FileMime;
}

/** Downloads a report or export to a temporary file. Its ETag is the hash to check it against. */
export async function downloadGeneratedFile(
  account: Account,
  {apiPath, title, mime}: GeneratedFile,
  controls: TransferControls = {},
) {
  const {device, temporaryDirectory} = account;
  const path = `${temporaryDirectory}/${device.generateUuid()}.${FILE_EXTENSIONS[mime]}`;
  await downloadFile(account, {
    ...controls,
    apiPath,
    targetPath: path,
    isIntact: async (temporaryPath, etag = '') =>
      etag.includes(await device.files.computeSha256(temporaryPath)),
  });
  return {path, title, mime};
}
