import {gzip} from 'node:zlib';
import compress from '@fastify/compress';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';

/** Half the CPU time of the default level, for bodies that are about a tenth larger. */
const GZIP_LEVEL = 3;
/** Up to this size, compressing at once costs the event loop no more than using the thread pool. */
const MAX_SYNCHRONOUS_BYTES = 16 * 1024;

export const GZIP_HEADERS = {'content-encoding': 'gzip', vary: 'accept-encoding'};

/** Only a plain `gzip` counts. The plugin negotiates every other `Accept-Encoding`. */
export function acceptsGzip({headers}: FastifyRequest): boolean {
  return headers['accept-encoding']?.split(/\s*,\s*/).includes('gzip') ?? false;
}

function isLargeJson(reply: FastifyReply, payload: unknown): payload is string | Buffer {
  return (
    (typeof payload === 'string' || Buffer.isBuffer(payload)) &&
    payload.length > MAX_SYNCHRONOUS_BYTES &&
    String(reply.getHeader('content-type')).includes('json') &&
    !reply.hasHeader('content-encoding')
  );
}

export async function addCompression(api: FastifyInstance): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    detectAlreadyCompressed: false,
    zlibOptions: {level: GZIP_LEVEL},
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
  });

  // The plugin would stream a larger body, which costs far more than one call to the thread pool.
  api.addHook('onSend', (request, reply, payload, done) => {
    if (isLargeJson(reply, payload) && acceptsGzip(request)) {
      void reply.headers(GZIP_HEADERS);
      // Each output chunk is another call, and the API's JSON shrinks to under a quarter.
      gzip(payload, {level: GZIP_LEVEL, chunkSize: Math.ceil(payload.length / 4)}, done);
    } else {
      done();
    }
  });
}
