import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

import { listenOnLoopback } from './loopback.js';

/** A TCP proxy that simulates a database outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });

  function beginOutage() {
    isAvailable = false;
    for (const socket of sockets) {
      socket.destroy();
    }
  }

  function endOutage() {
    isAvailable = true;
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = (await listenOnLoopback(server)).host;
  onTestFinished(() => void server.close());
  return { url: proxyUrl.href, beginOutage, endOutage };
}
