import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';
import PostalMime, { type Email } from 'postal-mime';

import { getVariable } from './environment';

const DELIVERY_TIMEOUT_MS = 45_000;

/** Returns what the mail sink has received for `address`, oldest first. */
async function readEmails(address: string): Promise<Email[]> {
  const directory = getVariable('E2E_MAIL_DIRECTORY');
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const emails = await Promise.all(
    fileNames
      .filter((name) => name.endsWith('.eml'))
      .sort()
      .map(async (name) => PostalMime.parse(await readFile(path.join(directory, name)))),
  );
  return emails.filter((email) => email.to?.some((recipient) => recipient.address === address));
}

/** Waits for an email to `address` whose subject matches, and returns the newest one. */
export async function waitForEmail(address: string, subject = /./): Promise<Email> {
  const findEmail = async () =>
    (await readEmails(address)).findLast((email) => subject.test(email.subject ?? ''));
  await expect
    .poll(findEmail, {
      message: `email to ${address} with subject ${subject}`,
      timeout: DELIVERY_TIMEOUT_MS,
      intervals: [250],
    })
    .toBeDefined();
  return (await findEmail())!;
}

/** Waits for an invite or reset email, and returns its code. */
export async function waitForCode(address: string, subject?: RegExp): Promise<string> {
  const email = await waitForEmail(address, subject);
  const code = email.text?.match(/Code: (\w+)/)?.[1];
  if (!code) throw new Error(`Email "${email.subject}" to ${address} has no "Code:" line`);
  return code;
}
