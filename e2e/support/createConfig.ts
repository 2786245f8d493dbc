import { execSync } from 'node:child_process';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

/** The server's and the browser's time at the start of every test: a Thursday morning in New York. */
export const START_TIME = '2027-01-14T10:30:00-05:00';
export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SERVER_START_TIMEOUT_MS = 400_000;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

export function createConfig(testDirectory: string, serverArguments = ''): PlaywrightTestConfig {
  return defineConfig({
    testDir: testDirectory,
    outputDir: '../test-results',
    // Tests share the server's clock, and some move it.
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    },
    webServer: [
      {
        command: `npx tsc -p tsconfig.dev.json && exec node dist-dev/dev/temporary-server.js ${serverArguments}`,
        cwd: '../server',
        env: { DEMO_NOW: START_TIME },
        wait: { stdout: /Tenora API: http:\/\/localhost:(?<E2E_API_PORT>\d+)/ },
        timeout: SERVER_START_TIMEOUT_MS,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
      {
        command: 'npx sirv ../dev/dist --single --host 127.0.0.1 --port 8090 --no-logs --no-clear',
        env: { NO_COLOR: '1', FORCE_COLOR: '0' },
        wait: { stdout: /Local:\s+http:\/\/[\w.]+:(?<E2E_APP_PORT>\d+)/ },
      },
    ],
  });
}
