import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

import { createDevServer } from './createDevServer';
import { createDatabase, DatabaseUnreachableError, getDevDatabaseUrl } from './database';
import { seedTestLogins } from './seed/seedTestLogins';
import { createRecordingMailer } from './standIns/recordingMailer';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

const HOST = process.env.HOST;
const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const databaseUrl = getDevDatabaseUrl();
try {
  await createDatabase(databaseUrl);
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const previewUrl = `http://localhost:${PREVIEW_PORT}`;
let isSeeded = false;
const mailer = createRecordingMailer(({ to, subject, text }) => {
  if (isSeeded) console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
});
const server = createDevServer({ databaseUrl, mailer, clock: { now: () => new Date() } }, [
  previewUrl,
  `http://127.0.0.1:${PREVIEW_PORT}`,
]);
const apiUrl = await server.listen({ host: HOST ?? '127.0.0.1', port: Number(PORT) });
await seedTestLogins({
  apiUrl,
  now: new Date(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});
isSeeded = true;

const loginLines = Object.values(TEST_LOGINS).map(
  ({ email, description }) => `    ${email} (${description})`,
);
console.log(`
  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    http://${HOST ?? 'localhost'}:${METRO_PORT}

  Test logins, with the password ${TEST_LOGIN_PASSWORD}:
${loginLines.join('\n')}
`);

const env = {
  API_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
const { result } = concurrently(
  [
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT} ${HOST ? '--lan' : '--localhost'}`,
      cwd: fileURLToPath(new URL('../apps/mobile', import.meta.url)),
      env,
    },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT} --localhost`,
      cwd: fileURLToPath(new URL('preview', import.meta.url)),
      env,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// The failed command has printed its own error.
await result.catch(() => (process.exitCode = 1));
await server.close();
