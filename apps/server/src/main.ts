import closeWithGrace from 'close-with-grace';

import { loadConfig, serverConfigSchema } from './config';
import { createServer } from './createServer';
import { createSmtpMailer } from './mail/smtpMailer';

const config = loadConfig(serverConfigSchema);

const server = createServer({
  databaseUrl: config.DATABASE_URL,
  jwtSecret: config.JWT_SECRET,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  clock: { now: () => new Date() },
  trustProxy: config.TRUST_PROXY,
  logger: { level: 'info' },
});

closeWithGrace({ logger: server.log }, async ({ err: error }) => {
  if (error) server.log.error(error);
  await server.close();
});

await server.listen({ host: config.HOST, port: config.PORT });
