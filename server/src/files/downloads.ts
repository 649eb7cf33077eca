import {open} from 'node:fs/promises';
import {createFileName, type FileMime} from '@keelmark/core';
import contentDisposition from 'content-disposition';
import type {FastifyReply} from 'fastify';
import parseRange from 'range-parser';
import {z} from 'zod';

import {ApiError} from '../http/apiError';

interface StoredContent {
  title: string;
  mime: FileMime;
  sizeBytes: number;
  sha256: string;
  fileKey: string | null;
  /** The content itself, when `fileKey` is null. */
  text?: string | null;
}

/** The `schema.response` of a route that sends a file of one of `mimes`. */
export function describeFileResponse(mimes: readonly FileMime[]): unknown {
  return {200: {content: Object.fromEntries(mimes.map(mime => [mime, {schema: z.file()}]))}};
}

export function setDownloadHeaders(
  reply: FastifyReply,
  title: string,
  mime: FileMime,
): FastifyReply {
  return reply
    .type(mime.startsWith('text/') ? `${mime}; charset=utf-8` : mime)
    .header('content-disposition', contentDisposition(createFileName(title, mime)));
}

/** Returns the one byte range that the request asks for; undefined for the whole content. */
function getRequestedRange(reply: FastifyReply, sizeBytes: number, etag: string) {
  const {range, 'if-range': ifRange = etag} = reply.request.headers;
  if (range === undefined || ifRange !== etag) {
    return undefined;
  }
  const ranges = parseRange(sizeBytes, range, {combine: true});
  if (ranges === -1) {
    void reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `The file has ${sizeBytes} bytes`);
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Streams a document or attachment, honouring `Range` and `If-None-Match`. */
export async function sendStoredContent(
  reply: FastifyReply,
  content: StoredContent,
): Promise<FastifyReply> {
  const {title, mime, sizeBytes, sha256, fileKey, text} = content;
  const etag = `"${sha256}"`;
  if (reply.request.headers['if-none-match'] === etag) {
    return reply.status(304).header('etag', etag).send();
  }

  const range = getRequestedRange(reply, sizeBytes, etag);
  const {start, end} = range ?? {start: 0, end: sizeBytes - 1};
  // Opened before any header is set, so that a missing file produces a JSON error.
  const body =
    fileKey === null
      ? Buffer.from(text ?? '').subarray(start, end + 1)
      : (await open(reply.server.services.fileStore.getPath(fileKey))).createReadStream({
          start,
          end,
        });
  if (range) {
    void reply.status(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  }
  return setDownloadHeaders(reply, title, mime)
    .headers({etag, 'accept-ranges': 'bytes', 'content-length': end - start + 1})
    .send(body);
}
