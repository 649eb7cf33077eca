import {randomUUID} from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyServerOptions} from 'fastify';
import {serializerCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import type {z} from 'zod';

import {authorizeRequest} from './authorization';
import {handleError, handleUnknownRoute} from './errorHandler';
import {openApiOptions} from './openApi';
import type {Api} from './routeTypes';

/** A socket that stays silent this long is closed. A slow transfer that keeps moving is not. */
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60_000;
const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;

/** Creates the Fastify instance with the API's conventions and no routes. */
export async function createApi(
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>,
): Promise<Api> {
  const api = Fastify({
    ...options,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  // Passes zod's own error on, so that JSON bodies and multipart fields are reported alike.
  api.setValidatorCompiler<z.ZodType>(({schema}) => input => {
    const result = schema.safeParse(input);
    return result.success ? {value: result.data} : {error: result.error};
  });
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(handleUnknownRoute);

  await api.register(helmet);
  await api.register(multipart);
  await api.register(swagger, openApiOptions);
  // Weak, because one tag covers every content encoding of a body.
  await api.register(etag, {weak: true});
  await api.register(compress, {encodings: ['gzip'], globalDecompression: false});

  // Many clients set Content-Type on an empty body, which Fastify would then fail to parse.
  api.addHook('onRequest', ({raw: {headers}}, _, done) => {
    if ((headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    void reply.headers({'cache-control': 'private, no-store', 'x-request-id': request.id});
    await authorizeRequest(request);
  });
  return api;
}
