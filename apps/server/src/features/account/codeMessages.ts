import type { MailMessage } from '../../mail/mailer';

export const CODE_LIFETIME_MIN = 15;

const CODE_TEXTS = {
  emailVerification: {
    subject: 'Confirm your e-mail for Longarc',
    instruction: 'Enter this code in Longarc to confirm your e-mail address:',
    disclaimer: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  passwordReset: {
    subject: 'Reset your Longarc password',
    instruction: 'Enter this code in Longarc to choose a new password:',
    disclaimer: 'If you didn’t ask for it, ignore this e-mail and your password stays the same.',
  },
};

export type CodePurpose = keyof typeof CODE_TEXTS;

export function buildCodeMessage(to: string, purpose: CodePurpose, code: string): MailMessage {
  const { subject, instruction, disclaimer } = CODE_TEXTS[purpose];
  const validity = `It works for ${CODE_LIFETIME_MIN} minutes. Don’t share it with anyone.`;
  return { to, subject, text: [instruction, code, validity, disclaimer].join('\n\n') };
}
