import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the test database, so that a test can simulate an outage. */
export async function startDatabaseProxy(database) {
  const url = new URL(database.url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isOnline = true;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    source.pipe(destination);
  }

  const proxy = createServer((downstream) => {
    if (!isOnline) {
      downstream.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    forwardSocket(downstream, upstream);
    forwardSocket(upstream, downstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function goOffline() {
    isOnline = false;
    for (const socket of sockets) socket.destroy();
  }

  function goOnline() {
    isOnline = true;
  }

  onTestFinished(() => {
    goOffline();
    proxy.close();
  });
  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, goOffline, goOnline };
}
