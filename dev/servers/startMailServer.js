import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../environment.js';

/**
 * Starts a local SMTP server, and an HTTP mailbox that lists its messages as JSON, newest first.
 * Returns a function that stops both.
 */
export const startMailServer = async ({ ports, onMessage = () => {} }) => {
  const messages = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, session, acknowledge) => {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      const message = { to: session.envelope.rcptTo[0].address, subject, text: text.trim() };
      messages.unshift(message);
      onMessage(message);
      acknowledge();
    },
  });
  smtpServer.on('error', error => console.error(`SMTP connection failed: ${error.message}`));

  const mailboxServer = createServer((request, response) => {
    response.setHeader('content-type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(messages));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(mailboxServer.listen(ports.mailbox, LOOPBACK_HOST), 'listening'),
  ]);

  return () => {
    smtpServer.close();
    mailboxServer.close();
  };
};
