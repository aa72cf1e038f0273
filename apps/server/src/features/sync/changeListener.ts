import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';

import { CHANGE_CHANNEL } from './changeLog';

const RECONNECT_DELAY_MS = 1_000;

interface ChangeListenerOptions {
  databaseUrl: string;
  signal: AbortSignal;
  onChange: (userId: string) => void;
  /** Called after every connection, since notifications sent while disconnected are lost. */
  onConnect: () => void;
  onError: (error: unknown) => void;
}

/** Listens for the changes that any server instance commits, reconnecting until `signal` aborts. */
export async function listenForChanges(options: ChangeListenerOptions): Promise<void> {
  const { signal } = options;
  while (!signal.aborted) {
    try {
      await listenUntilDisconnected(options);
    } catch (error) {
      if (signal.aborted) return;
      options.onError(error);
    }
    await delay(RECONNECT_DELAY_MS);
  }
}

async function listenUntilDisconnected({
  databaseUrl,
  signal,
  onChange,
  onConnect,
  onError,
}: ChangeListenerOptions) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    keepAlive: true,
    // The system default would take two hours to notice a database host that has vanished.
    keepAliveInitialDelayMillis: 30_000,
    connectionTimeoutMillis: 5_000,
  });
  client.on('error', onError);
  client.on('notification', ({ payload }) => {
    if (payload) onChange(payload);
  });
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    onConnect();
    await once(client, 'end', { signal });
  } finally {
    await client.end();
  }
}
