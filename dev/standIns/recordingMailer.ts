import type { Mailer, MailMessage } from '@longarc/server/mail/mailer';

export interface RecordingMailer extends Mailer {
  sentMessages: MailMessage[];
}

/** Keeps messages in memory instead of sending them. */
export function createRecordingMailer(onSend?: (message: MailMessage) => void): RecordingMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    async send(message) {
      sentMessages.push(message);
      onSend?.(message);
    },
  };
}
