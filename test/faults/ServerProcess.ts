import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import {
  createPythonCommand,
  DATABASE_URL,
  startApi,
  type BackendOptions,
} from '../../dev/launcher/backend';
import { PYTHON_PATH } from '../../dev/launcher/paths';
import { ProcessGroup } from '../../dev/launcher/ProcessGroup';

const HOST = '127.0.0.1';

const PRINT_OUTBOX_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1]) as connection:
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
  private group = new ProcessGroup();
  private readonly options: BackendOptions;

  constructor() {
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = `/tickbook_faults_${randomBytes(6).toString('hex')}`;
    // No worker or mail sink runs, so the mail options are never used.
    const mailOptions = { smtpPort: 0, mailDirectory: '' };
    this.options = {
      databaseUrl: databaseUrl.href,
      apiHost: HOST,
      apiPort: 0,
      isVerbose: false,
      ...mailOptions,
    };
  }

  async create(): Promise<void> {
    await this.group.run(createPythonCommand(this.options, ['tickbook_dev.database', 'prepare']));
    this.options.apiPort = await findFreePort();
    await this.start();
  }

  async destroy(): Promise<void> {
    await this.kill();
    await this.group.run(createPythonCommand(this.options, ['tickbook_dev.database', 'drop']));
  }

  async start(): Promise<void> {
    this.group = new ProcessGroup();
    this.url = await startApi(this.group, this.options);
  }

  kill(): Promise<void> {
    return this.group.stop('SIGKILL');
  }

  /** Returns the code in the only email so far, which is still in the outbox. */
  async readInviteCode(): Promise<string | undefined> {
    const args = ['-c', PRINT_OUTBOX_SCRIPT, this.options.databaseUrl];
    const { stdout } = await promisify(execFile)(PYTHON_PATH, args);
    return /Code: (\w{8})/.exec(stdout)?.[1];
  }
}
