import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy in front of `databaseUrl`. To its clients, `stop` looks like a crash. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer({ noDelay: true }, (socket) => {
    const upstream = connect({ host: hostname, port: Number(databasePort || 5432), noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');

  await listen(0);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    start: () => listen(Number(url.port)),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
