import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Email } from '../../backend/src/mail/mailer';
import { LOOPBACK_HOST, PORTS } from '../environment';
import { appendToMailbox, clearMailbox } from '../mailbox';

/** Starts an SMTP server on loopback that stores each message in the mailbox file and delivers nothing. */
export async function startMailServer(onEmail?: (email: Email) => void): Promise<void> {
  await clearMailbox();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(async ({ subject = '', text = '' }) => {
          const email = { to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
          await appendToMailbox(email);
          onEmail?.(email);
          callback();
        })
        .catch(callback);
    },
  });

  // The same error rejects `once` below; without a listener it would also be thrown uncaught.
  smtpServer.on('error', (error: Error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
}
