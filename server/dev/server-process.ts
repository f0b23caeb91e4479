import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { SERVER_DIRECTORY } from '../src/config/server-directory.ts';

const HEALTH_POLL_INTERVAL_MS = 100;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isServerHealthy(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** A built server in its own process on loopback, which a test or benchmark can kill and restart. */
export class ServerProcess {
  readonly url: string;
  child?: ChildProcess;

  constructor(
    private readonly port: number,
    private readonly settings: Record<string, string>,
    private readonly entryFile = 'build/dev/main.js',
  ) {
    this.url = `http://localhost:${port}`;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** `output` is a file descriptor for the server's log, which otherwise joins that of this process. */
  async start(output: number | 'inherit' = 'inherit'): Promise<void> {
    this.child = spawn(
      process.execPath,
      [path.join(SERVER_DIRECTORY, this.entryFile)],
      {
        stdio: ['ignore', output, output],
        env: {
          PORT: String(this.port),
          HOST: '127.0.0.1',
          PUBLIC_URL: this.url,
          MAIL_FROM: 'sheaf@example.com',
          LOG_LEVEL: 'error',
          TRUSTED_PROXY_COUNT: '1',
          // No test may reach Quip: without its own address this one is refused on loopback.
          QUIP_API_URL: 'http://127.0.0.1:9',
          ...this.settings,
        },
      },
    );
    while (!(await isServerHealthy(this.url))) {
      if (!this.isRunning) {
        throw new Error(
          `server exited during start with code ${this.child.exitCode}`,
        );
      }
      await delay(HEALTH_POLL_INTERVAL_MS);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
  }
}
