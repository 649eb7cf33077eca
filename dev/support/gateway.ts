import path from 'node:path';
import httpProxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';

import {findFreePort, LOOPBACK_HOST} from './ports';

export interface Gateway {
  url: string;
  stop: () => Promise<void>;
}

interface GatewayOptions {
  apiUrl: string;
  /** The output of `exportWebApp`, or the URL of the web dev server. */
  app: {directory: string} | {url: string};
  /** Used when it is free; otherwise the system chooses one. */
  port?: number;
}

/** Serves the web app, and the API under `/api`, on one origin on the loopback interface. */
export async function startGateway({apiUrl, app, port}: GatewayOptions): Promise<Gateway> {
  const gateway = Fastify({forceCloseConnections: true});
  // Without retries, the app sees exactly the responses that the API sends.
  const proxyOptions = {retryMethods: [], destroyAgent: true};
  await gateway.register(httpProxy, {...proxyOptions, upstream: apiUrl, prefix: '/api'});

  if ('url' in app) {
    await gateway.register(httpProxy, {...proxyOptions, upstream: app.url, websocket: true});
  } else {
    await gateway.register(staticFiles, {root: path.resolve(app.directory)});
    gateway.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }

  return {
    url: await gateway.listen({host: LOOPBACK_HOST, port: await findFreePort(port)}),
    stop: () => gateway.close(),
  };
}
