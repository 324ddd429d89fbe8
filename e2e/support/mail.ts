import { expect } from '@playwright/test';
import axios from 'axios';

import { getServerAddresses } from './server';

interface Mail {
  subject: string;
  text: string;
}

/** Returns the mail that the SMTP server received for `recipient`, oldest first. */
async function getMail(recipient: string): Promise<Mail[]> {
  const url = `${getServerAddresses().appUrl}/test/mail`;
  return (await axios.get<Mail[]>(url, { params: { recipient } })).data;
}

/** Waits until `recipient` has `mailCount` mails, and returns the code in the last one. */
export async function readSignInCode(recipient: string, mailCount = 1): Promise<string> {
  await expect.poll(() => getMail(recipient)).toHaveLength(mailCount);
  const text = (await getMail(recipient)).at(-1)?.text;
  const code = text?.match(/\b\d{6,}\b/)?.[0];
  if (code === undefined) throw new Error(`The mail to ${recipient} contains no code: ${text}`);
  return code;
}
