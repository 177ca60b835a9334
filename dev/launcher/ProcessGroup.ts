import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

import { DEV_DIRECTORY } from './paths';

const STOP_TIMEOUT_MS = 10_000;

/** An expected failure, which the launcher prints as one line with no stack trace. */
export class LaunchError extends Error {}

export class ProcessExitError extends LaunchError {
  constructor(
    name: string,
    readonly exitStatus: number | NodeJS.Signals | null,
  ) {
    super(`${name} exited with status ${exitStatus}`);
  }
}

export interface Command {
  name: string;
  executable: string;
  args: string[];
  env: Record<string, string>;
  stdio?: StdioOptions;
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill(signal);
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Child processes that run in dev/ and stop together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private readonly exitController = new AbortController();

  /** Aborted, with a ProcessExitError as the reason, when a started process exits. */
  readonly exitSignal = this.exitController.signal;

  /** Starts a process that is expected to run until `stop`. */
  start(command: Command): void {
    this.spawnChild(command).once('exit', (code, signal) => {
      this.exitController.abort(new ProcessExitError(command.name, signal ?? code));
    });
  }

  /** Runs a process to its end, and rejects unless its exit code is 0. */
  async run(command: Command): Promise<void> {
    const [code, signal] = await once(this.spawnChild(command), 'exit');
    if (code !== 0) throw new ProcessExitError(command.name, signal ?? code);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    await Promise.all([...this.children].map((child) => stopProcess(child, signal)));
  }

  private spawnChild({ executable, args, env, stdio }: Command): ChildProcess {
    const child = spawn(executable, args, {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
    });
    this.children.add(child);
    return child.once('exit', () => this.children.delete(child));
  }
}
