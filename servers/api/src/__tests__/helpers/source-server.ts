import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a local HTTP server, which stops when the calling test ends, and returns its origin. */
export async function startSourceServer(handleRequest, address = '127.0.0.1') {
  const server = createServer(handleRequest).listen(0, address);
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const host = isIPv6(address) ? `[${address}]` : address;
  return `http://${host}:${server.address().port}`;
}
