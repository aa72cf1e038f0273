import { z } from 'zod';

export const deviceRequestSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'The device token is not valid.'),
  platform: z.enum(['ios', 'android']),
});
