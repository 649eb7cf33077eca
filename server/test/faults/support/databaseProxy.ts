import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';

import {LOOPBACK_HOST} from '../../../../dev/support/ports';

/** Starts a TCP proxy to the database at `databaseUrl`, whose connections a test can cut or stall. */
export async function startDatabaseProxy(databaseUrl) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set();
  let isCut = false;

  const proxy = createServer({noDelay: true}, socket => {
    if (isCut) {
      socket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect({...target, noDelay: true});
    sockets.add(socket).add(databaseSocket);
    pipeline(socket, databaseSocket, socket, () => {
      sockets.delete(socket);
      sockets.delete(databaseSocket);
    });
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');

  // The driver prefers these parameters to the URL's authority.
  const url = new URL(databaseUrl);
  url.searchParams.set('host', LOOPBACK_HOST);
  url.searchParams.set('port', proxy.address().port);

  return {
    url: url.href,
    /** Closes every connection, and resets new ones until `restoreConnections`. */
    cutConnections() {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    /** Stops forwarding on every open connection, without closing either end. New ones work. */
    stallConnections() {
      sockets.forEach(socket => socket.unpipe());
    },
    restoreConnections() {
      isCut = false;
    },
    stop: () => proxy.close(),
  };
}
