import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';
import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';

import { waitUntil } from '../waitUntil';

/** One instance of the production build. It keeps its port across restarts. */
export class ServerProcess {
  readonly transport: ApiTransport;
  /** Standard output and standard error since the last start. */
  logLines: string[] = [];
  private child: ChildProcess | null = null;

  constructor(
    private readonly env: NodeJS.ProcessEnv,
    private readonly port: number,
  ) {
    this.transport = createHttpTransport(`http://127.0.0.1:${port}`);
  }

  /** Resolves once the server listens. Does nothing when it is running. */
  async startProcess(): Promise<void> {
    if (this.child) return;
    const child = spawn(process.execPath, ['server/dist/main.js'], {
      env: { ...this.env, PORT: String(this.port) },
    });
    this.child = child;
    this.logLines = [];
    child.once('close', () => (this.child = null));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => this.logLines.push(line));
    }
    await this.waitForLogLine('Server listening');
  }

  /** Resolves to the exit code, which is null when the signal ended the process or none ran. */
  async stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    const { child } = this;
    if (!child) return null;
    child.kill(signal);
    await once(child, 'close');
    return child.exitCode;
  }

  async waitForLogLine(text: string): Promise<void> {
    await waitUntil(() => {
      if (this.logLines.some((line) => line.includes(text))) return true;
      if (this.child) return false;
      throw new Error(`server exited before logging "${text}":\n${this.logLines.join('\n')}`);
    });
  }
}
