import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from '../smtpMailer';

const SENDER = 'Longarc <hello@example.com>';
const MESSAGE = { to: 'sam@example.com', subject: 'Équipe 東京', text: 'It’s ready.' };

/** Starts an SMTP server on loopback, and creates a mailer that sends to it. */
async function startSmtpServer({ credentials = '', ...serverOptions } = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, mail: await simpleParser(stream) });
      callback();
    },
    ...serverOptions,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const smtpUrl = `smtp://${credentials}127.0.0.1:${server.server.address().port}`;
  return { deliveries, mailer: createSmtpMailer(smtpUrl, SENDER) };
}

it('delivers a message with non-ASCII text intact', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.send(MESSAGE);

  expect(deliveries).toMatchObject([
    {
      recipients: ['sam@example.com'],
      mail: {
        from: { value: [{ name: 'Longarc', address: 'hello@example.com' }] },
        subject: 'Équipe 東京',
        text: 'It’s ready.\n',
      },
    },
  ]);
});

it('sends markup as plain text', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.send({ ...MESSAGE, text: '<b>Studio</b> & friends' });

  expect(deliveries[0].mail).toMatchObject({ html: false, text: '<b>Studio</b> & friends\n' });
});

it('keeps text after a line break inside the subject', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.send({ ...MESSAGE, subject: 'Studio\r\nBcc: kai@example.com' });

  expect(deliveries).toMatchObject([
    { recipients: ['sam@example.com'], mail: { subject: 'Studio Bcc: kai@example.com' } },
  ]);
});

it('authenticates with the credentials in the URL', async () => {
  const logins = [];
  const { mailer } = await startSmtpServer({
    credentials: 'longarc:p%40ss@',
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
  });

  await mailer.send(MESSAGE);

  expect(logins).toEqual([{ username: 'longarc', password: 'p@ss' }]);
});

it('rejects when the server refuses the recipient', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  await expect(mailer.send(MESSAGE)).rejects.toThrow('No such mailbox');
});
