import { createHmac } from 'node:crypto';
import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const PERIOD_MS = 30_000;

function decodeBase32(text: string): Buffer {
  const bits = [...text]
    .map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'))
    .join('');
  return Buffer.from(bits.match(/.{8}/g)!.map((byte) => parseInt(byte, 2)));
}

/** Computes an authenticator's code (RFC 6238), `periodOffset` periods from now. */
export function generateTotpCode(secret: string, periodOffset = 0): string {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.now() / PERIOD_MS) + periodOffset));
  const digest = createHmac('sha1', decodeBase32(secret)).update(counter).digest();
  const value = digest.readUInt32BE(digest.at(-1)! & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

/** Completes the set-up from its first screen, reading the codes and the key from the display. */
export async function setUpTwoStep(
  app: AppDriver,
  password: string,
  onStep?: (stepName: string) => Promise<void>,
) {
  await app.pressButton('Set up');
  await app.getField('Password').fill(password);
  await app.pressButton('Continue');
  await expect(app.getButton('Copy codes')).toBeVisible();
  const recoveryCodes = await app.getText(/^\w{5}-\w{5}$/).allInnerTexts();
  await onStep?.('recovery-codes');
  await app.pressButton('I’ve saved them');
  await expect(app.getButton('Copy key')).toBeVisible();
  const secret = (await app.getText(/^[A-Z2-7]{4}$/).allInnerTexts()).join('');
  await onStep?.('authenticator');
  await app.getField('6-digit code').fill(generateTotpCode(secret));
  await app.pressButton('Turn on');
  await expect(app.getButton('Copy key')).toBeHidden();
  return { secret, recoveryCodes };
}
