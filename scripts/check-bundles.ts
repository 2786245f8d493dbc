import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MEGABYTES = 6.5;
const DEV_SOURCE = /^\/?(dev|test|e2e)\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${directory} must contain a source map`);

  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\//.test(source)))
    throw new Error(`${sourceMapPath} must list sources relative to the project`);
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle must not contain ${devSources.join(', ')}`);

  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
  if (sourceMapName.endsWith('.hbc.map') && megabytes > MAX_BYTECODE_MEGABYTES)
    throw new Error(
      `The ${platform} bundle must be at most ${MAX_BYTECODE_MEGABYTES} MB, received ${megabytes.toFixed(2)} MB`,
    );
}

// The Hermes compiler ships no binary for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(
  `npx expo export ${platformFlags} --source-maps ${bytecodeFlag} --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
PLATFORMS.forEach(checkBundle);
