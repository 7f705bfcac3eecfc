import { SECOND_MS } from '@crosscourt/domain';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** Plain text only, so that a player's name can never become markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  return {
    async sendEmail(email) {
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from: { name: 'Crosscourt', address: senderAddress }, ...email });
    },
  };
}
