import {rm} from 'node:fs/promises';
import type {FastifyRequest, HookHandlerDoneFunction} from 'fastify';

import {ApiError, createFieldError} from '../http/apiError';
import type {TemporaryFile} from './fileStore';

const MEBIBYTE = 1024 * 1024;
const MAX_FIELD_BYTES = MEBIBYTE;
const MAX_FIELD_COUNT = 20;

export interface Upload {
  fields: Record<string, unknown>;
  file?: TemporaryFile;
}

async function receiveParts(
  request: FastifyRequest,
  maxFileBytes: number,
  upload: Upload,
): Promise<void> {
  const tooLargeError = new ApiError('too_large', `File exceeds ${maxFileBytes / MEBIBYTE} MB`);
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_type', 'Send this request as multipart/form-data');
  }
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_FIELD_BYTES) {
    throw tooLargeError;
  }

  const limits = {
    fileSize: maxFileBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  for await (const part of request.parts({limits})) {
    if (part.type === 'field') {
      if (part.valueTruncated) {
        throw createFieldError({[part.fieldname]: 'This text is too long'});
      }
      upload.fields[part.fieldname] = part.value;
    } else if (part.fieldname !== 'file') {
      throw createFieldError({[part.fieldname]: 'Send the file in the part named "file"'});
    } else if (upload.file) {
      throw createFieldError({file: 'Send one file at a time'});
    } else {
      part.file.once('limit', () => part.file.destroy(tooLargeError));
      upload.file = await request.server.services.fileStore.writeTemporaryFile(part.file);
    }
  }
}

/** The multipart parser throws plain errors for a malformed or truncated body. */
function translateParserError(error: unknown): never {
  const isClassified =
    error instanceof ApiError ||
    (error instanceof Error && ('statusCode' in error || 'syscall' in error));
  throw isClassified
    ? error
    : new ApiError('invalid', 'The multipart body is malformed or incomplete');
}

/**
 * Streams the multipart body of `request` to disk and passes it to `handleUpload`. The temporary
 * file is removed afterwards unless `handleUpload` persisted it.
 */
export async function processUpload<Result>(
  request: FastifyRequest,
  maxFileBytes: number,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const upload: Upload = {fields: {}};
  try {
    await receiveParts(request, maxFileBytes, upload).catch(translateParserError);
    if (upload.file?.sizeBytes === 0) {
      throw createFieldError({file: 'This file is empty'});
    }
    return await handleUpload(upload);
  } finally {
    // Discards the rest of a refused body, so that a client that is still sending gets the answer.
    request.raw.unpipe().resume();
    if (upload.file) {
      await rm(upload.file.path, {force: true});
    }
  }
}

/** A hook for a route whose JSON body is optional, where a multipart body would pass as none. */
export function rejectMultipartBody(
  request: Pick<FastifyRequest, 'isMultipart'>,
  _: unknown,
  done: HookHandlerDoneFunction,
): void {
  done(
    request.isMultipart()
      ? new ApiError('unsupported_type', 'Send this request as JSON')
      : undefined,
  );
}
