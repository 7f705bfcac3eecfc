import { appendFile, readFile, writeFile } from 'node:fs/promises';

import type { Email } from '../backend/src/mail/mailer';

/** Every e-mail that the local SMTP server received, one JSON object per line. */
const MAILBOX_PATH = 'mailbox.log';

export function clearMailbox(): Promise<void> {
  return writeFile(MAILBOX_PATH, '');
}

export function appendToMailbox(email: Email): Promise<void> {
  return appendFile(MAILBOX_PATH, `${JSON.stringify(email)}\n`);
}

export async function readLatestSignInCode(address: string): Promise<string> {
  const lines = (await readFile(MAILBOX_PATH, 'utf8')).split('\n').filter((line) => line !== '');
  const emails = lines.map((line) => JSON.parse(line) as Email).filter((email) => email.to === address);

  const code = emails.flatMap((email) => /^\d{6}/.exec(email.subject) ?? []).at(-1);
  if (code === undefined) throw new Error(`mailbox has no sign-in code for ${address}`);
  return code;
}
