import type { FastifyServerOptions } from 'fastify';

import type { Mailer } from './mail/mailer';

export interface Clock {
  now(): Date;
}

/** Everything outside the process that the server uses. */
export interface ServerDependencies {
  databaseUrl: string;
  jwtSecret: string;
  mailer: Mailer;
  clock: Clock;
  trustProxy?: string;
  logger: FastifyServerOptions['logger'];
}

declare module 'fastify' {
  interface FastifyInstance {
    clock: Clock;
    mailer: Mailer;
  }
}
