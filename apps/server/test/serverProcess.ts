import { fork } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

/** Starts a second instance on the database of the test server `api`, in a process that can be killed. */
export async function startServerProcess({ dependencies: { databaseUrl, jwtSecret }, clock }) {
  const settings = JSON.stringify({ databaseUrl, jwtSecret, time: clock.now() });
  const child = fork(new URL('./serverProcessMain.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TEST_SERVER_SETTINGS: settings },
  });
  onTestFinished(() => child.kill('SIGKILL'));

  const [url] = await once(child, 'message');
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
