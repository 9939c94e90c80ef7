// Playwright imports this file too, so it uses only Node's own modules.
import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const HOST = '127.0.0.1';
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306';
const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;
const MAX_LOG_LENGTH = 4_000;

interface DevServerOptions {
  /** Part of the database name, such as `jest`. Servers that run at the same time need different ones. */
  purpose: string;
  /** A free port by default. */
  port?: number;
  env?: Record<string, string>;
}

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the Go dev main and starts it on a reset database with the sample catalog. */
export async function startDevServer({ purpose, port, env }: DevServerOptions): Promise<DevServer> {
  const binaryPath = path.join(SERVER_DIRECTORY, 'bin', `dev-${purpose}`);
  await promisify(execFile)('go', ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
  });

  const address = `${HOST}:${await findFreePort(port)}`;
  const url = `http://${address}`;
  const serverProcess = spawn(binaryPath, ['-reset'], {
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(purpose),
      HTTP_ADDR: address,
      PUBLIC_URL: url,
      ...env,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(serverProcess, 'close');
  process.once('exit', () => serverProcess.kill());

  let log = '';
  serverProcess.stderr.on('data', (text) => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
  });

  async function stopServer() {
    serverProcess.kill();
    await closed;
  }

  if (!(await waitUntilHealthy(url, serverProcess))) {
    await stopServer();
    throw new Error(`The dev server did not start at ${url}:\n${log}`);
  }
  return { url, stop: stopServer };
}

/** The name is the same on each run in one checkout, so test databases do not accumulate. */
function buildDatabaseUrl(purpose: string): string {
  const checkoutHash = createHash('sha256').update(SERVER_DIRECTORY).digest('hex').slice(0, 8);
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/dueout_test_${purpose}_${checkoutHash}`;
  return url.href;
}

/** Rejects when `requestedPort` is in use, because another server would then answer /healthz. */
async function findFreePort(requestedPort = 0): Promise<number> {
  const listener = createServer().listen(requestedPort, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Resolves to false when the process exits or the timeout passes first. */
async function waitUntilHealthy(url: string, serverProcess: ChildProcess): Promise<boolean> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (serverProcess.exitCode === null && !signal.aborted) {
    const response = await fetch(`${url}/healthz`, { signal }).catch(() => undefined);
    if (response?.ok) return true;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}
