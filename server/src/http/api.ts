import {hash, randomUUID} from 'node:crypto';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyReply, type FastifyServerOptions} from 'fastify';
import {serializerCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import type {z} from 'zod';

import {authorizeRequest} from './authorization';
import {addCompression} from './compression';
import {handleError, handleUnknownRoute} from './errorHandler';
import {openApiOptions} from './openApi';
import type {Api} from './routeTypes';

/** A socket that stays silent this long is closed. A slow transfer that keeps moving is not. */
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60_000;
const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;

/** Stop a browser from running or embedding a served file. JSON omits them, to keep replies small. */
const FILE_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function finishHeaders(reply: FastifyReply): void {
  const contentType = reply.getHeader('content-type');
  if (reply.statusCode === 304) {
    void reply.removeHeader('content-type').removeHeader('content-encoding');
  } else if (contentType && !String(contentType).startsWith('application/json')) {
    void reply.headers(FILE_HEADERS);
  }
}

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

  await api.register(multipart);
  await api.register(swagger, openApiOptions);
  // Weak, because one tag covers every content encoding of a body.
  await api.register(etag, {weak: true, hashFn: body => hash('sha1', body, 'base64')});
  await addCompression(api);

  // Many clients set Content-Type on an empty body, which Fastify would then fail to parse.
  api.addHook('onRequest', ({raw: {headers}}, _, done) => {
    if ((headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });

  api.addHook('onSend', (_request, reply, _payload, done) => {
    finishHeaders(reply);
    done();
  });

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    void reply.headers({'cache-control': 'private, no-store', 'x-request-id': request.id});
    await authorizeRequest(request);
  });
  return api;
}
