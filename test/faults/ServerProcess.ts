import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import axios from 'axios';

import { DATABASE_URL } from '../../dev/launcher/backend';
import { DEV_DIRECTORY, PYTHON_PATH } from '../../dev/launcher/paths';
import { waitUntil } from './waitUntil';

const HOST = '127.0.0.1';

const PRINT_OUTBOX_SCRIPT = `
import os, psycopg
with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
    print(*connection.execute("SELECT text_body FROM outbox_emails").fetchone())
`;

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The real API in a process of its own, on loopback, with a database of its own. */
export class ServerProcess {
  url = '';
  private port = 0;
  private child: ChildProcess | undefined;
  private readonly options;

  constructor() {
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = `/tickbook_faults_${randomBytes(6).toString('hex')}`;
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      JWT_SECRET: randomBytes(32).toString('hex'),
    };
    this.options = { cwd: DEV_DIRECTORY, env };
  }

  async create(): Promise<void> {
    await this.runPython('-m', 'tickbook_dev.database', 'prepare');
    this.port = await findFreePort();
    this.url = `http://${HOST}:${this.port}`;
    await this.start();
  }

  async destroy(): Promise<void> {
    await this.kill();
    await this.runPython('-m', 'tickbook_dev.database', 'drop');
  }

  async start(): Promise<void> {
    const address = [`--host=${HOST}`, `--port=${this.port}`];
    const args = [
      '-m',
      'uvicorn',
      '--factory',
      'tickbook.app:create_app',
      ...address,
      '--log-level=warning',
    ];
    this.child = spawn(PYTHON_PATH, args, { ...this.options, stdio: 'inherit' });
    await waitUntil('the server is healthy', async () => {
      const response = await axios.get(`${this.url}/health`, { proxy: false }).catch(() => null);
      return response !== null;
    });
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Returns the code in the only email so far. No worker runs, so it is still in the outbox. */
  async readInviteCode(): Promise<string | undefined> {
    return /Code: (\w{8})/.exec(await this.runPython('-c', PRINT_OUTBOX_SCRIPT))?.[1];
  }

  private async runPython(...args: string[]): Promise<string> {
    return (await promisify(execFile)(PYTHON_PATH, args, this.options)).stdout;
  }
}
