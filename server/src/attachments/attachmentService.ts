import {access} from 'node:fs/promises';
import {MAX_ATTACHMENT_COUNT, type CreateAttachmentInput} from '@keelmark/core';
import {sql} from 'kysely';
import sharp from 'sharp';

import type {Caller} from '../access/access';
import type {FileStore, TemporaryFile} from '../files/fileStore';
import {ApiError, createFieldError} from '../http/apiError';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';

const THUMBNAIL_SIDE_PIXELS = 160;
const MAX_DECODED_PIXELS = 100_000_000;

/** The caller holds the ship's lock, which makes the count exact under parallel uploads. */
export async function createAttachment(
  writer: RecordWriter,
  fileStore: FileStore,
  input: CreateAttachmentInput & {shipId: string},
  file: TemporaryFile | undefined,
  {userId, companyId}: Caller,
) {
  if (!file) {
    throw createFieldError({file: 'Choose a file'});
  }
  if (file.type === null || file.type === 'image/heic') {
    throw new ApiError('unsupported_type', 'Only PDF, JPEG and PNG files can be attached');
  }
  const {attachmentCount} = await writer.transaction
    .selectFrom('attachments')
    .select(sql<number>`count(*)::int`.as('attachmentCount'))
    .where('shipId', '=', input.shipId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  if (attachmentCount >= MAX_ATTACHMENT_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `Your company has ${MAX_ATTACHMENT_COUNT} attachments on this ship. Delete one to add another`,
    );
  }

  const {fileKey, type: mime, sizeBytes, sha256} = file;
  const attachment = await writer.insertRecord('attachment', {
    ...input,
    companyId: companyId ?? undefined,
    uploadedBy: userId,
    fileKey,
    mime,
    sizeBytes,
    sha256,
  });
  await fileStore.persistFile(file);
  return attachment;
}

/** Renders an upright, square JPEG of an image attachment. */
export async function renderThumbnail(
  fileStore: FileStore,
  {fileKey, mime}: StoredRecord<'attachment'>,
): Promise<Buffer> {
  const unreadableError = new ApiError(
    'unsupported_type',
    'This attachment is not a readable image',
  );
  // A PDF may start with any bytes, from which sharp would choose a decoder such as SVG.
  if (mime === 'application/pdf') {
    throw unreadableError;
  }
  const filePath = fileStore.getPath(fileKey);
  // The errors of sharp do not distinguish a storage failure from a damaged image.
  await access(filePath);
  try {
    return await sharp(filePath, {autoOrient: true, limitInputPixels: MAX_DECODED_PIXELS})
      .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS)
      .flatten({background: 'white'})
      .jpeg({quality: 70})
      .toBuffer();
  } catch {
    throw unreadableError;
  }
}
