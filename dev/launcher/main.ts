/** `npm run dev`, and with --no-expo `npm run dev:server`. */
import { once } from 'node:events';
import path from 'node:path';

import {
  type BackendOptions,
  createPythonCommand,
  DATABASE_URL,
  getBackendEnv,
  startBackend,
} from './backend';
import { createExpoCommand } from './expo';
import { STATE_DIRECTORY } from './paths';
import { checkPortIsFree, checkPrerequisites } from './prerequisites';
import { LaunchError, type ProcessExitError, ProcessGroup } from './ProcessGroup';
import { startProxy } from './proxy';

const { env } = process;
const hasExpo = !process.argv.includes('--no-expo');
const hasProxy = hasExpo || env.PROXY_PORT !== undefined;
const proxyPort = Number(env.PROXY_PORT ?? 8001);
const expoPort = Number(env.EXPO_PORT ?? 8081);

const options: BackendOptions = {
  databaseUrl: DATABASE_URL,
  // Only a phone needs the API on the local network.
  apiHost: env.API_HOST ?? (hasExpo ? '0.0.0.0' : '127.0.0.1'),
  apiPort: Number(env.API_PORT ?? 8000),
  smtpPort: Number(env.SMTP_PORT ?? 1025),
  mailDirectory: path.resolve(env.MAIL_DIRECTORY ?? path.join(STATE_DIRECTORY, 'mail')),
  isVerbose: true,
};

async function checkPorts(): Promise<void> {
  await checkPortIsFree(options.apiHost, options.apiPort, 'API_PORT');
  await checkPortIsFree('127.0.0.1', options.smtpPort, 'SMTP_PORT');
  if (hasProxy) await checkPortIsFree(options.apiHost, proxyPort, 'PROXY_PORT');
  if (hasExpo) await checkPortIsFree(options.apiHost, expoPort, 'EXPO_PORT');
}

async function runUntilExit(group: ProcessGroup): Promise<void> {
  checkPrerequisites(getBackendEnv(options));
  await checkPorts();
  await group.run(createPythonCommand(options, ['tickbook_dev.database', 'prepare']));
  await group.run(createPythonCommand(options, ['tickbook_dev.demo']));

  const apiUrl = await startBackend(group, options);
  if (hasProxy) await startProxy(options.apiHost, proxyPort, apiUrl);
  console.log(`\nAPI      ${apiUrl}\nMail     ${options.mailDirectory}`);

  if (hasExpo) {
    console.log(`Preview  http://localhost:${expoPort}\n`);
    const expoEnv = {
      EXPO_PUBLIC_API_PORT: String(options.apiPort),
      EXPO_PUBLIC_PROXY_PORT: String(proxyPort),
    };
    group.start(createExpoCommand(['start', '--go', '--port', String(expoPort)], expoEnv));
  }

  await once(group.exitSignal, 'abort');
  // Expo reads Ctrl+C as a key press and exits with status 0, which is a normal stop.
  const exit: ProcessExitError = group.exitSignal.reason;
  if (exit.exitStatus !== 0) throw exit;
}

function waitForStopSignal(): Promise<unknown> {
  // The listeners stay, because npm and tsx each forward the terminal's signal again.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

async function main(): Promise<void> {
  const group = new ProcessGroup();
  try {
    await Promise.race([waitForStopSignal(), runUntilExit(group)]);
  } catch (error) {
    console.error(error instanceof LaunchError ? error.message : error);
    process.exitCode = 1;
  }
  await group.stop();
  process.exit();
}

void main();
