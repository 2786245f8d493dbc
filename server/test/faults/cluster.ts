import { type ChildProcess, execFile, fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../support/tcp-proxy.js';

type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A server process on loopback, which reaches the database through its own proxy. */
export class Instance {
  /** Undefined while the process is down: another program may have taken its port. */
  url?: string;
  /** What each process that ended without being killed wrote to stderr. */
  readonly crashReports: string[] = [];
  private child?: ChildProcess;

  constructor(
    private readonly outputDirectory: string,
    private readonly proxy: DatabaseProxy,
  ) {}

  async start() {
    const child = fork(
      `${this.outputDirectory}/dev/fault-instance.js`,
      [this.proxy.databaseUrl, `${this.outputDirectory}/clock.txt`],
      { execArgv: [], stdio: ['ignore', 'ignore', 'pipe', 'ipc'] },
    );
    this.child = child;
    let stderr = '';
    child.stderr?.on('data', (chunk) => (stderr += chunk));
    this.url = await new Promise<string>((resolve, reject) => {
      child.once('message', resolve);
      child.once('close', () => {
        if (child.killed) return;
        this.url = undefined;
        this.crashReports.push(stderr);
        reject(new Error(`The instance exited before listening: ${stderr}`));
      });
    });
  }

  async kill() {
    this.url = undefined;
    const { child } = this;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  cutDatabaseConnections() {
    this.proxy.startOutage();
    this.proxy.endOutage();
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Compiles the server and starts two instances, which end with the test. */
export async function startCluster(databaseUrl: string) {
  // Inside server/, so that the compiled modules resolve its packages.
  const outputDirectory = `dist-dev/faults-${randomBytes(4).toString('hex')}`;
  await promisify(execFile)('npm', ['run', 'dev:build', '--', '--outDir', outputDirectory]);
  onTestFinished(() => rm(outputDirectory, { recursive: true }));

  const proxies = [await startDatabaseProxy(databaseUrl), await startDatabaseProxy(databaseUrl)];
  const instances = proxies.map((proxy) => new Instance(outputDirectory, proxy));
  for (const instance of instances) onTestFinished(() => instance.kill());
  await Promise.all(instances.map((instance) => instance.start()));

  /** The rename is atomic, so an instance never reads a partly written time. */
  async function setNow(now: Date) {
    await writeFile(`${outputDirectory}/clock.next`, now.toISOString());
    await rename(`${outputDirectory}/clock.next`, `${outputDirectory}/clock.txt`);
  }
  return { instances, setNow };
}
