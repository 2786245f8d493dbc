import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

type Environment = Record<string, string | undefined>;

/** Compiles the production sources for the calling file, and runs its scripts as child processes. */
export function useProductionBuild() {
  // Inside server/, so that the compiled modules resolve its packages.
  const outputDirectory = `dist-dev/production-${randomBytes(4).toString('hex')}`;
  const buildArguments = ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory];
  beforeAll(() => promisify(execFile)('npm', buildArguments));
  afterAll(() => rm(outputDirectory, { recursive: true }));

  function spawnScript(script: string, env: Environment, scriptArguments: string[] = []) {
    const child = spawn(process.execPath, [`${outputDirectory}/${script}`, ...scriptArguments], {
      env,
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
    onTestFinished(async () => {
      child.kill('SIGTERM');
      await result;
    });
    return { child, result };
  }

  function runScript(script: string, env: Environment, scriptArguments?: string[]) {
    return spawnScript(script, env, scriptArguments).result;
  }

  async function startServer(env: Environment) {
    const { child, result } = spawnScript('main.js', env);
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === 'server started') resolve(entry.url);
      });
      void result.then(({ stderr }) => reject(new Error(`main.js exited: ${stderr}`)));
    });
    return { url, child, result };
  }

  return { runScript, startServer };
}
