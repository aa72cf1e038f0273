import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createTestClock } from '@longarc/core/test/testClock';
import { createDevServer } from '@longarc/dev/createDevServer';
import { createRecordingMailer } from '@longarc/dev/standIns/recordingMailer';
import { createTestDatabase } from '@longarc/server/test/testDatabase';

// Runs the command in the arguments with TEST_API_URL set to the real server, on a new database.

const [command, ...commandArguments] = process.argv.slice(2);
const database = await createTestDatabase();
const server = createDevServer({
  databaseUrl: database.url,
  // Later than the instants that the Swift tests use, so that none counts as future.
  clock: createTestClock('2027-01-14T20:00:00.000Z'),
  mailer: createRecordingMailer(),
});

try {
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const env = { ...process.env, TEST_API_URL: apiUrl };
  const [exitCode] = await once(
    spawn(command, commandArguments, { env, stdio: 'inherit' }),
    'exit',
  );
  process.exitCode = exitCode ?? 1;
} finally {
  await server.close();
  await database.drop();
}
