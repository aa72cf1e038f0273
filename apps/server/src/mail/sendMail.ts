import type { FastifyInstance } from 'fastify';

import type { MailMessage } from './mailer';

/** Returns whether the mail server accepted `message`. Never rejects. */
export async function sendMail(
  { mailer, log }: FastifyInstance,
  message: MailMessage,
): Promise<boolean> {
  try {
    await mailer.send(message);
    return true;
  } catch (error) {
    // The message of an SMTP error can quote the recipient, so only its code is logged.
    log.warn({ errorCode: (error as NodeJS.ErrnoException).code }, 'Mail was not accepted');
    return false;
  }
}
