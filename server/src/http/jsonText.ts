import {gunzipSync} from 'node:zlib';
import type {FastifyReply} from 'fastify';

/** Sends an already serialized body, which bypasses the route's response serializer. */
export function sendJsonText(reply: FastifyReply, json: string | Buffer): FastifyReply {
  // Encoded once here; the ETag and the compression would each encode a string again.
  const body = typeof json === 'string' ? Buffer.from(json) : json;
  return reply.type('application/json; charset=utf-8').send(body);
}

/** Sends a stored body. Any `Accept-Encoding` without a plain `gzip` is negotiated as usual. */
export function sendGzippedJson(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  if (!reply.request.headers['accept-encoding']?.split(/\s*,\s*/).includes('gzip')) {
    return sendJsonText(reply, gunzipSync(gzippedJson));
  }
  void reply.headers({'content-encoding': 'gzip', vary: 'accept-encoding'});
  return sendJsonText(reply, gzippedJson);
}
