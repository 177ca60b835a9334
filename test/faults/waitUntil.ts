import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 120_000;

export async function waitUntil(description: string, isDone: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Waited ${TIMEOUT_MS} ms until ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
