import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { Server } from 'node:net';

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  assert.ok(address && typeof address === 'object');
  return { host: `127.0.0.1:${address.port}`, port: address.port };
}
