import { z } from 'zod';

export const CURSOR_SETTING = { key: 'sync.cursor', schema: z.string().nullable().default(null) };

/** Whether a pull has reached the last page. Until then an empty table may only be undownloaded. */
export const FIRST_PULL_COMPLETE_SETTING = {
  key: 'sync.firstPullComplete',
  schema: z.boolean().default(false),
};
