// Builds the release bundles and native projects, and checks what they contain. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import logins from '../accounts.json';

const maxBytecodeBytes = 5_500_000;
const maxAssetBytes = 3_500_000;
const forbiddenPermission =
  /RECORD_AUDIO|Microphone|LOCATION|Location|CONTACTS|Contacts|AD_ID|Tracking/;

const expoCli = require.resolve('expo/bin/cli');
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  API_BASE_URL: 'https://walkround.example',
};

function runExpo(expoArguments: string[], cwd = '.'): void {
  execFileSync(process.execPath, [expoCli, ...expoArguments], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function checkSize(label: string, filePaths: string[], maxBytes: number): void {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  console.log(`${label}: ${(byteCount / 1e6).toFixed(2)} MB`);
  assert(byteCount > 0 && byteCount < maxBytes, `${label} must be under ${maxBytes} bytes`);
}

function checkHttpsIsRequired(): void {
  for (const apiBaseUrl of ['', 'http://walkround.example']) {
    const { status, stderr } = spawnSync(process.execPath, [expoCli, 'config'], {
      env: { ...env, API_BASE_URL: apiBaseUrl },
      encoding: 'utf8',
    });
    assert(
      status !== 0 && stderr.includes('API_BASE_URL'),
      `API_BASE_URL "${apiBaseUrl}" must be refused`,
    );
  }
}

function checkBundle(platform: string, outputDirectory: string): void {
  runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
  const bundleFiles = listFiles(path.join(outputDirectory, '_expo'));
  checkSize(
    `${platform} bytecode`,
    bundleFiles.filter((file) => file.endsWith('.hbc')),
    maxBytecodeBytes,
  );
  checkSize(`${platform} assets`, listFiles(path.join(outputDirectory, 'assets')), maxAssetBytes);

  const sources = bundleFiles
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources);
  assert(
    sources.some((source) => source.endsWith('src/App.tsx')),
    'the source map must list the app',
  );
  const devSources = sources.filter((source) => /^\/?(dev|e2e|src\/test)\//.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle must hold no development module`);

  for (const file of bundleFiles) {
    const contents = readFileSync(file);
    assert(
      !logins.accounts.some(({ password }) => contents.includes(password)),
      `${file} holds a test login`,
    );
  }
}

/** Runs prebuild on a copy, because it rewrites package.json. */
function checkNativeProjects(projectDirectory: string): void {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const manifest = readFileSync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Walkround/Info.plist'), 'utf8');
  const permissions = [
    ...(manifest.match(/<uses-permission [^>]+>/g) ?? []).filter(
      (tag) => !tag.includes('tools:node="remove"'),
    ),
    ...(infoPlist.match(/NS\w+UsageDescription/g) ?? []),
  ];
  assert(permissions.includes('NSCameraUsageDescription'), 'Info.plist must explain the camera');
  assert.deepEqual(
    permissions.filter((permission) => forbiddenPermission.test(permission)),
    [],
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  console.log('Permissions, backup and cleartext settings are as expected.');
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'walkround-prebuild-'));
try {
  checkHttpsIsRequired();
  checkNativeProjects(projectDirectory);
  for (const platform of ['android', 'ios']) checkBundle(platform, path.join('dist', platform));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
