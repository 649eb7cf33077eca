import {ATTACHMENT_MIMES, MAX_ATTACHMENT_BYTES, MAX_IMAGE_SIDE_PIXELS} from '@keelmark/core';

import {UserFacingError} from '@i18n/describeError';
import {i18n} from '@i18n/i18n';
import type {Account} from '@infra/account';

import {acceptPickedFile, stageFile, type StagedFile} from '../files/pickedFiles';

const JPEG_QUALITY = 0.8;

export type AttachmentSource = 'files' | 'photos' | 'camera';

/** Converts HEIC to JPEG and downscales a large image. Any other image keeps its bytes. */
async function normalizeImage(account: Account, file: StagedFile): Promise<StagedFile> {
  const {images, files} = account.device;
  const {width, height} = await images.getImageSize(file.path);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  if (scale === 1 && file.type !== 'image/heic') {
    return file;
  }
  const convertedPath = await images.convertImage(file.path, {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    mime: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  await files.removePath(file.path);
  return stageFile(account, convertedPath, file.name);
}

/** Picks a file and prepares it for upload. Resolves to null when the user cancels. */
export async function pickAttachmentFile(
  account: Account,
  source: AttachmentSource,
): Promise<StagedFile | null> {
  const {pickers, files} = account.device;
  const openPicker = {
    files: () => pickers.pickFile([...ATTACHMENT_MIMES, 'image/heic']),
    photos: () => pickers.pickPhoto(),
    camera: () => pickers.takePhoto(),
  }[source];

  const file = await acceptPickedFile(account, await openPicker(), MAX_ATTACHMENT_BYTES);
  if (file === null || file.type === 'application/pdf') {
    return file;
  }
  if (file.type === null) {
    await files.removePath(file.path);
    throw new UserFacingError(i18n.t('attachments.unsupportedType'));
  }
  return normalizeImage(account, file).catch(async (error: unknown) => {
    await files.removePath(file.path);
    throw new UserFacingError(i18n.t('attachments.unreadableImage'), {cause: error});
  });
}
