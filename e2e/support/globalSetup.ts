import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FullConfig } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';

import {
  type BackendOptions,
  createPythonCommand,
  DATABASE_URL,
  getBackendEnv,
  startBackend,
} from '../../dev/launcher/backend';
import { createExpoCommand } from '../../dev/launcher/expo';
import { checkPrerequisites } from '../../dev/launcher/prerequisites';
import { ProcessGroup } from '../../dev/launcher/ProcessGroup';
import { startProxy } from '../../dev/launcher/proxy';

const HOST = '127.0.0.1';

type Cleanup = () => unknown;

function getServerUrl(server: Server): string {
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

async function serveExportedApp(runDirectory: string, cleanups: Cleanup[]): Promise<void> {
  const outputDirectory = path.join(runDirectory, 'app');
  const group = new ProcessGroup();
  cleanups.push(() => group.stop());
  await group.run({
    ...createExpoCommand([
      'export',
      '--platform=web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ]),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(outputDirectory, { single: true }));
  await once(server.listen(0, HOST), 'listening');
  cleanups.push(() => server.close());
  process.env.E2E_APP_URL = getServerUrl(server);
}

async function serveBackend(
  runDirectory: string,
  hasDemoFirm: boolean,
  cleanups: Cleanup[],
): Promise<void> {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/tickbook_e2e_${randomBytes(6).toString('hex')}`;
  const options: BackendOptions = {
    databaseUrl: databaseUrl.href,
    apiHost: HOST,
    apiPort: await getPort({ host: HOST }),
    smtpPort: await getPort({ host: HOST }),
    mailDirectory: path.join(runDirectory, 'mail'),
    isVerbose: false,
  };
  checkPrerequisites(getBackendEnv(options));

  const group = new ProcessGroup();
  cleanups.push(() => group.run(createPythonCommand(options, ['tickbook_dev.database', 'drop'])));
  cleanups.push(() => group.stop());
  await group.run(createPythonCommand(options, ['tickbook_dev.database', 'prepare']));
  if (hasDemoFirm) await group.run(createPythonCommand(options, ['tickbook_dev.demo']));
  const proxy = await startProxy(HOST, 0, await startBackend(group, options));
  cleanups.push(() => proxy.close());

  process.env.E2E_PROXY_URL = getServerUrl(proxy);
  process.env.E2E_DATABASE_URL = options.databaseUrl;
  process.env.E2E_MAIL_DIRECTORY = options.mailDirectory;
}

/** Exports the dev entry, and starts a server with a new database, on free loopback ports. */
export default async function setUpEnvironment(config: FullConfig): Promise<Cleanup> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'tickbook-e2e-'));
  const cleanups: Cleanup[] = [() => rm(runDirectory, { recursive: true })];
  const tearDown = async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  };

  const results = await Promise.allSettled([
    process.env.E2E_APP_URL ?? serveExportedApp(runDirectory, cleanups),
    process.env.E2E_PROXY_URL ?? serveBackend(runDirectory, config.metadata.hasDemoFirm, cleanups),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await tearDown();
    throw failure.reason;
  }
  return tearDown;
}
