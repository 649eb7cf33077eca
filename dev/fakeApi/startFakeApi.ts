import {hash} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {URL} from 'node:url';

import {LOOPBACK_HOST} from '../support/ports';
import type {Reply} from './route';
import {routeRequest, type ForcedStatus} from './router';
import {createSeedTables} from './seed/seedTables';
import type {Tables} from './tables';

interface Switches {
  delayMs: number;
  /** Closes the connection without a response. */
  isNetworkDown: boolean;
  forcedStatus: ForcedStatus;
  /** When set, the three switches above apply only to the paths that it matches. */
  pathPattern: RegExp | null;
  /** Expires the access tokens issued so far. Their refresh tokens keep working. */
  expireAccessTokens: () => void;
}

interface LoggedRequest {
  method: string | undefined;
  path: string;
  /** The query string, with its `?`. */
  search: string;
  /** Null until the request is answered. */
  status: number | null;
}

export interface FakeApi {
  url: string;
  tables: Tables;
  switches: Switches;
  /** In order of arrival. */
  requests: LoggedRequest[];
  stop: () => Promise<void>;
}

const NO_FAULTS = {delayMs: 0, isNetworkDown: false, forcedStatus: null};

function sendReply(response: ServerResponse, {status = 200, body, file}: Reply): void {
  const {method, headers} = response.req;
  // Without keep-alive, no client socket outlives a test.
  response.setHeader('connection', 'close').setHeader('cache-control', 'private, no-store');
  if (body === undefined && file === undefined) {
    response.writeHead(status).end();
    return;
  }
  const {mime, content} = file ?? {
    mime: 'application/json',
    content: Buffer.from(JSON.stringify(body)),
  };
  const etag = `"${hash('sha256', content)}"`;
  if (method === 'GET' && status === 200 && headers['if-none-match'] === etag) {
    response.writeHead(304, {etag}).end();
    return;
  }
  response
    .writeHead(status, {etag, 'content-type': mime, 'content-length': content.length})
    .end(content);
}

/** Serves `tables` on a free loopback port, through the routes that the reading screens call. */
export async function startFakeApi(tables = createSeedTables()): Promise<FakeApi> {
  const requests: LoggedRequest[] = [];
  const switches: Switches = {
    ...NO_FAULTS,
    pathPattern: null,
    expireAccessTokens() {
      tables.tokens = tables.tokens.map(pair => ({...pair, isAccessExpired: true}));
    },
  };

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(message.url ?? '/', `http://${LOOPBACK_HOST}`);
    const entry: LoggedRequest = {
      method: message.method,
      path: url.pathname,
      search: url.search,
      status: null,
    };
    requests.push(entry);

    const isAffected = switches.pathPattern?.test(url.pathname) ?? true;
    const {delayMs, isNetworkDown, forcedStatus} = isAffected ? switches : NO_FAULTS;
    await sleep(delayMs, undefined, {ref: false});
    if (isNetworkDown) {
      response.destroy();
      return;
    }
    sendReply(response, await routeRequest({tables, message, url, forcedStatus}));
    entry.status = response.statusCode;
  }

  const server = createServer((message, response) => void handleRequest(message, response));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    tables,
    switches,
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
