import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.ts';

const entryPointPath = fileURLToPath(
  new URL('../../dist/main.js', import.meta.url),
);
const processTimeoutMs = 60_000;

/** Identifies the connections of server processes in pg_stat_activity. */
export const serverApplicationName = 'maru-server';

interface ServerProcessOptions {
  databaseUrl: string;
  serverSecret: string;
  logFilePath: string;
  nodeArguments: string[];
}

/** The production build as a child process on loopback. It logs to a file, so logging costs the parent nothing. */
export class ServerProcess {
  url = '';
  private child?: ChildProcess;

  constructor(private readonly options: ServerProcessOptions) {}

  get processId(): number | undefined {
    return this.child?.pid;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  async start(): Promise<void> {
    const { databaseUrl, serverSecret, logFilePath, nodeArguments } =
      this.options;
    const logFileDescriptor = openSync(logFilePath, 'a');
    this.child = spawn(process.execPath, [...nodeArguments, entryPointPath], {
      stdio: ['ignore', logFileDescriptor, logFileDescriptor],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        DATABASE_URL: databaseUrl,
        PGAPPNAME: serverApplicationName,
        SERVER_SECRET: serverSecret,
        HOST: '127.0.0.1',
        PORT: '0',
        SMTP_URL: 'smtp://127.0.0.1',
        MAIL_FROM: 'no-reply@maru.example',
        TRUSTED_PROXY_COUNT: '0',
        LOG_LEVEL: 'info',
      },
    });
    closeSync(logFileDescriptor);
    await waitUntil(
      'the server listens',
      () => !this.isRunning || this.findLoggedPort() !== undefined,
      processTimeoutMs,
    );
    if (!this.isRunning) {
      throw new Error(`Server exited during startup:\n${this.readLog()}`);
    }
    this.url = `http://127.0.0.1:${this.findLoggedPort()}`;
  }

  /** Returns the exit code, or null if a signal terminated the process. */
  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    this.child?.kill(signal);
    await waitUntil(
      `the server exits after ${signal}`,
      () => !this.isRunning,
      processTimeoutMs,
    );
    return this.child?.exitCode ?? null;
  }

  /** Returns the last output lines other than those at the info level. */
  readErrorLog(): string {
    return this.readLog()
      .split('\n')
      .filter(line => !line.startsWith('{"level":30'))
      .slice(-20)
      .join('\n');
  }

  private readLog(): string {
    return readFileSync(this.options.logFilePath, 'utf8');
  }

  private findLoggedPort(): string | undefined {
    return /"port":(\d+),"msg":"Server started"/.exec(this.readLog())?.[1];
  }
}
