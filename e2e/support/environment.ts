import { existsSync } from 'node:fs';
import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');

export const apiPort = Number(process.env.E2E_PORT ?? 8190);
export const appPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const appUrl = `http://localhost:${appPort}`;

const databaseName = `walkround_e2e_${apiPort}`;

/** A database of the tests' own, on the server that DATABASE_URL names. */
export const databaseUrl = Object.assign(
  new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432'),
  { pathname: `/${databaseName}` },
).href;

export const mailDirectory = path.join(repositoryRoot, 'server/.dev-data', databaseName, 'mail');

// The headless shell comes first because it opens pages faster.
const chromiumNames = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = chromiumNames.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its path.');
  return executablePath;
}
