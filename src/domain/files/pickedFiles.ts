import type {DetectedFileType} from '@keelmark/core';

import {UserFacingError} from '@i18n/describeError';
import {i18n} from '@i18n/i18n';
import type {Account} from '@infra/account';
import type {PickResult} from '@infra/device/media';

import {readFileType} from './fileTypes';

/** A file in the account's temporary directory, with its size and type read from its bytes. */
export interface StagedFile {
  path: string;
  name: string | null;
  sizeBytes: number;
  type: DetectedFileType | null;
}

/** Moves a file into the account's temporary directory, where sign-out and launch remove it. */
export async function stageFile(
  {device, temporaryDirectory}: Account,
  sourcePath: string,
  name: string | null,
): Promise<StagedFile> {
  const {files} = device;
  const path = `${temporaryDirectory}/${device.generateUuid()}`;
  const sizeBytes = (await files.getFileSize(sourcePath)) ?? 0;
  const type = sizeBytes > 0 ? await readFileType(files, sourcePath) : null;
  // Image decoders on iOS choose a loader by the file's extension.
  const typedPath = type ? `${path}.${type.slice(type.indexOf('/') + 1)}` : path;
  await files.moveFile(sourcePath, typedPath);
  return {path: typedPath, name, sizeBytes, type};
}

/** Stages a picker's file. Resolves to null when the user cancelled; refuses with a message. */
export async function acceptPickedFile(
  account: Account,
  result: PickResult,
  maxBytes: number,
): Promise<StagedFile | null> {
  if (result.outcome === 'cancelled') {
    return null;
  }
  if (result.outcome !== 'picked') {
    throw new UserFacingError(i18n.t(`files.pick.${result.outcome}`));
  }
  const file = await stageFile(account, result.file.path, result.file.name);
  if (file.sizeBytes === 0 || file.sizeBytes > maxBytes) {
    await account.device.files.removePath(file.path);
    throw new UserFacingError(
      file.sizeBytes === 0 ? i18n.t('files.pick.empty') : i18n.t('files.pick.tooLarge', {maxBytes}),
    );
  }
  return file;
}

/** The file's name without its extension, as a suggested title. */
export function suggestTitle({name}: StagedFile): string {
  return (name ?? '').replace(/\.[^.]*$/, '');
}
