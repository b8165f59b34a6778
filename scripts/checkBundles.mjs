/** Exports both production bundles, and checks their size and their sources. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map(platform => `--platform=${platform}`),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : []),
  ],
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

PLATFORMS.forEach(platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);

  if (!sources.includes('/App.jsx')) {
    throw new Error(`The ${platform} source map does not list /App.jsx.`);
  }
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${devSources.join(', ')}.`,
    );
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`,
    );
  }
});
