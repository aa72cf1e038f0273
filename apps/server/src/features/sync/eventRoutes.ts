import type { WebSocket } from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';

import { listenForChanges } from './changeListener';

const PULL_MESSAGE = 'pull';
/** Shorter than the 60-second idle timeout that is common in proxies. */
const PING_INTERVAL_MS = 45_000;

/** `GET /sync/events` tells a user's devices when to pull. It carries no data. */
export const syncEventRoutes: FastifyPluginAsync<{ databaseUrl: string }> = async (
  server,
  { databaseUrl },
) => {
  const socketsByUserId = new Map<string, Set<WebSocket>>();

  function requestPull(userId: string) {
    for (const socket of socketsByUserId.get(userId) ?? []) socket.send(PULL_MESSAGE);
  }

  const abortController = new AbortController();
  const listening = listenForChanges({
    databaseUrl,
    signal: abortController.signal,
    onChange: requestPull,
    onConnect: () => [...socketsByUserId.keys()].forEach(requestPull),
    onError: (error) => server.log.warn(error, 'The change listener lost its database connection'),
  });
  server.addHook('onClose', async () => {
    abortController.abort();
    await listening;
  });

  server.get('/sync/events', { websocket: true }, (socket, { caller: { userId } }) => {
    const sockets = socketsByUserId.get(userId) ?? new Set();
    socketsByUserId.set(userId, sockets.add(socket));
    const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);

    socket.on('close', () => {
      clearInterval(pingTimer);
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUserId.delete(userId);
    });
  });
};
