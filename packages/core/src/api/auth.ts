import { z } from 'zod';

import { isCountryCode } from '../accounts/countries';
import { DEFAULT_MINIMUM_AGE, getMinimumAge } from '../accounts/minimumAge';
import { profileSchema } from '../rows/profile';

const EMAIL_MESSAGE = 'Enter an e-mail address, like sam@example.com.';
const COUNTRY_MESSAGE = 'Choose your country.';
const AGE_MESSAGE = 'Confirm your age to create an account.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

export const newPasswordSchema = z
  .string('Enter a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, 'Use at most 128 characters.');

export const signUpRequestSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    country: z.string(COUNTRY_MESSAGE).trim().toUpperCase().refine(isCountryCode, COUNTRY_MESSAGE),
    ageConfirmed: z.boolean(AGE_MESSAGE).refine(Boolean, AGE_MESSAGE),
    confirmedAge: z.int().default(DEFAULT_MINIMUM_AGE),
    displayName: profileSchema.shape.displayName.optional(),
    timezone: profileSchema.shape.timezone.optional(),
  })
  .superRefine(({ country, confirmedAge }, context) => {
    const minimumAge = getMinimumAge(country);
    if (confirmedAge < minimumAge) {
      context.addIssue({
        code: 'custom',
        path: ['confirmedAge'],
        message: `In your country you need to be at least ${minimumAge} to create an account.`,
      });
    }
  });

export type SignUpRequest = z.output<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export type SignInRequest = z.output<typeof signInRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type TokenPair = z.output<typeof tokenPairSchema>;

export const authReplySchema = tokenPairSchema.extend({ profile: profileSchema });

export type AuthReply = z.output<typeof authReplySchema>;
