import { randomUUID } from 'node:crypto';

import { createTestClock } from '@longarc/core/test/testClock';
import { createRecordingMailer } from '@longarc/dev/standIns/recordingMailer';
import { afterAll, beforeEach } from 'vitest';

import { createServer } from '../src/createServer';
import { createTestDatabase } from './testDatabase';
import { createTestUser, sendRequest } from './testUser';

export const TEST_PASSWORD = 'correct horse battery';
/** Later than the timestamps that tests use on the same day, so that none counts as future. */
export const SERVER_TIME = '2027-01-14T20:00:00.000Z';

export function buildSignUpRequest(overrides = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    country: 'GB',
    ageConfirmed: true,
    ...overrides,
  };
}

/** Starts the real server on a new database for one test file. Each test signs up its own users. */
export async function startTestServer() {
  const database = await createTestDatabase();
  const clock = createTestClock(SERVER_TIME);
  const mailer = createRecordingMailer();
  const dependencies = {
    databaseUrl: database.url,
    jwtSecret: randomUUID(),
    clock,
    mailer,
    logger: false,
  };
  const server = createServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(() => {
    clock.setTime(SERVER_TIME);
    mailer.sentMessages.length = 0;
  });
  afterAll(async () => {
    // Unlike a production shutdown, this one does not wait for the connections of devices.
    server.server.closeAllConnections();
    await server.close();
    await database.drop();
  });

  const request = (method, path, body?) => sendRequest(server, method, path, body);
  return {
    server,
    url,
    clock,
    mailer,
    dependencies,
    request,
    async signUp(overrides = {}) {
      const reply = await request('POST', '/auth/signup', buildSignUpRequest(overrides));
      return createTestUser(server, reply.body);
    },
  };
}
