import { z } from 'zod';

import { currentPasswordSchema, emailSchema, newPasswordSchema } from './auth';

export const MAILED_CODE_LENGTH = 6;

const CODE_MESSAGE = 'Enter the six digits from the e-mail.';

/** Accepts a code as it is typed or pasted: with spaces, a hyphen or full-width digits. */
const mailedCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE_LENGTH}}$`), CODE_MESSAGE);

export const confirmEmailRequestSchema = z.object({ code: mailedCodeSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export type ResetCodeRequest = z.output<typeof resetCodeRequestSchema>;

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export type ResetPasswordRequest = z.output<typeof resetPasswordRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export type ChangePasswordRequest = z.output<typeof changePasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export type DeleteAccountRequest = z.output<typeof deleteAccountRequestSchema>;
