import { useEffect, useState } from 'react';

import { browserNetwork } from '../standIns/browserNetwork';

/** The routes that send mail. */
const MAIL_ROUTE = /\/(email-verification|password-reset|invitations)$/;
const VISIBLE_MESSAGE_COUNT = 3;

interface SentMessage {
  to: string;
  subject: string;
  text: string;
}

export function MailSection() {
  const [messages, setMessages] = useState<SentMessage[]>([]);

  async function loadMessages() {
    const response = await fetch(`${browserNetwork.apiUrl}/dev/mail`);
    const sentMessages = (await response.json()) as SentMessage[];
    setMessages(sentMessages.slice(-VISIBLE_MESSAGE_COUNT).reverse());
  }

  useEffect(() => {
    const observer = new PerformanceObserver((entries) => {
      const hasSentMail = entries.getEntries().some(({ name }) => MAIL_ROUTE.test(name));
      // While the server is unreachable, the app shows that itself.
      if (hasSentMail) loadMessages().catch(() => {});
    });
    observer.observe({ type: 'resource' });
    return () => observer.disconnect();
  }, []);

  return (
    <section>
      <h2>Sent mail</h2>
      <button onClick={loadMessages}>Check mail</button>
      {messages.map(({ to, subject, text }, index) => (
        <textarea
          key={index}
          aria-label="Sent message"
          readOnly
          rows={8}
          style={{ width: '100%', boxSizing: 'border-box', font: 'inherit' }}
          value={`To ${to}: ${subject}\n\n${text}`}
        />
      ))}
    </section>
  );
}
