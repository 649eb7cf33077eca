import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns `preferredPort` when it is free, and otherwise a port that the system chooses. */
export function findFreePort(preferredPort = 0): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(0));
}
