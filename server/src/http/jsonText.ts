import {gunzipSync} from 'node:zlib';
import type {FastifyReply} from 'fastify';

import {acceptsGzip, GZIP_HEADERS} from './compression';

/** Sends an already serialized body, which bypasses the route's response serializer. */
export function sendJsonText(reply: FastifyReply, json: string | Buffer): FastifyReply {
  // Encoded once here; the ETag and the compression would each encode a string again.
  const body = typeof json === 'string' ? Buffer.from(json) : json;
  return reply.type('application/json; charset=utf-8').send(body);
}

/** Sends a body that is stored compressed. */
export function sendGzippedJson(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  if (!acceptsGzip(reply.request)) {
    return sendJsonText(reply, gunzipSync(gzippedJson));
  }
  void reply.headers(GZIP_HEADERS);
  return sendJsonText(reply, gzippedJson);
}
