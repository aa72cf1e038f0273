import { z } from 'zod';

/** The body of every error reply. `message` is fit to show to the user. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
