import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function openEventSocket(serverUrl, { accessToken }) {
  const socket = new WebSocket(`${serverUrl}/sync/events`, ['bearer', accessToken]);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  return socket;
}
