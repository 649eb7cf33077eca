import {gunzipSync} from 'node:zlib';
import type {FastifyReply} from 'fastify';

/** Sends an already serialized body, which bypasses the route's response serializer. */
export function sendJsonText(reply: FastifyReply, json: string | Buffer): FastifyReply {
  return reply.type('application/json').send(json);
}

/** Sends a stored body. Any `Accept-Encoding` without a plain `gzip` is negotiated as usual. */
export function sendGzippedJson(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  if (!reply.request.headers['accept-encoding']?.split(/\s*,\s*/).includes('gzip')) {
    return sendJsonText(reply, gunzipSync(gzippedJson));
  }
  void reply.headers({'content-encoding': 'gzip', vary: 'accept-encoding'});
  return sendJsonText(reply, gzippedJson);
}
