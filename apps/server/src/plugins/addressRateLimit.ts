import rateLimit from '@fastify/rate-limit';
import createPlugin from 'fastify-plugin';

import { createRateLimitError } from '../httpError';

/** The `config.rateLimit` of routes that check a secret or send mail. It admits a class on one network. */
export const ADDRESS_RATE_LIMIT = { max: 120, timeWindow: 60_000 };

export const addressRateLimitPlugin = createPlugin(async (server) => {
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
});
