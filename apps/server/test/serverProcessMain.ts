import { createTestClock } from '@longarc/core/test/testClock';
import { createRecordingMailer } from '@longarc/dev/standIns/recordingMailer';

import { createServer } from '../src/createServer';

const { databaseUrl, jwtSecret, time } = JSON.parse(process.env.TEST_SERVER_SETTINGS);
const server = createServer({
  databaseUrl,
  jwtSecret,
  clock: createTestClock(time),
  mailer: createRecordingMailer(),
  logger: false,
});

process.send(await server.listen({ host: '127.0.0.1', port: 0 }));
