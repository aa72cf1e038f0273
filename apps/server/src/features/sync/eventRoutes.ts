import type { WebSocket } from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';

import { listenForChanges } from './changeListener';

const PULL_MESSAGE = 'pull';
/** Shorter than the 60-second idle timeout that is common in proxies. */
const PING_INTERVAL_MS = 45_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface Subscriber {
  socket: WebSocket;
  signInId: string;
}

/** `GET /sync/events` tells a user's devices when to pull. It carries no data. */
export const syncEventRoutes: FastifyPluginAsync<{ databaseUrl: string }> = async (
  server,
  { databaseUrl },
) => {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();

  async function closeRevokedSockets(userId: string, subscribers: Subscriber[]) {
    const signIns = await server.prisma.signIn.findMany({
      where: { userId },
      select: { id: true },
    });
    for (const { socket, signInId } of subscribers) {
      if (!signIns.some(({ id }) => id === signInId)) socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
  }

  function requestPull(userId: string) {
    const subscribers = [...(subscribersByUserId.get(userId) ?? [])];
    if (subscribers.length === 0) return;

    for (const { socket } of subscribers) socket.send(PULL_MESSAGE);
    // Revoking a sign-in also notifies the channel.
    closeRevokedSockets(userId, subscribers).catch((error: unknown) => {
      server.log.warn(error, 'The sign-ins of the event sockets could not be checked');
      for (const { socket } of subscribers) socket.close();
    });
  }

  const abortController = new AbortController();
  const listening = listenForChanges({
    databaseUrl,
    signal: abortController.signal,
    onChange: requestPull,
    onConnect: () => [...subscribersByUserId.keys()].forEach(requestPull),
    onError: (error) => server.log.warn(error, 'The change listener lost its database connection'),
  });
  server.addHook('onClose', async () => {
    abortController.abort();
    await listening;
  });

  server.get('/sync/events', { websocket: true }, (socket, { caller: { userId, signInId } }) => {
    const subscriber = { socket, signInId };
    const subscribers = subscribersByUserId.get(userId) ?? new Set();
    subscribersByUserId.set(userId, subscribers.add(subscriber));
    const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);

    socket.on('close', () => {
      clearInterval(pingTimer);
      subscribers.delete(subscriber);
      if (subscribers.size === 0) subscribersByUserId.delete(userId);
    });
  });
};
