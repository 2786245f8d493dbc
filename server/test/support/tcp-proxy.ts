import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy to the test database, which can simulate an outage. It closes with the test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(upstreamAddress);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.setNoDelay();
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => sockets.delete(source));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }
  function endOutage() {
    isAvailable = true;
  }
  onTestFinished(() => {
    startOutage();
    proxy.close();
  });
  return { databaseUrl: url.href, startOutage, endOutage };
}
