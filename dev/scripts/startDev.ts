// Starts the dev API and Expo, and stops both when either exits. Arguments go to the dev API.
import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import logins from '../accounts.json';

const apiPort = (process.env.HTTP_ADDRESS ?? ':8080').split(':').at(-1);
const expoPort = process.env.EXPO_PORT ?? '8081';
const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const childProcess of childProcesses) childProcess.kill('SIGINT');
}

function startChildProcess(command: string, commandArguments: string[], cwd: string): ChildProcess {
  const childProcess = spawn(command, commandArguments, {
    cwd,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: apiPort,
    },
  });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
  childProcesses.push(childProcess);
  return childProcess;
}

/** Resolves to false if `childProcess` exits before `url` answers. */
async function waitUntilReady(url: string, childProcess: ChildProcess): Promise<boolean> {
  while (childProcess.exitCode === null && childProcess.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(200);
  }
  return false;
}

function printAddresses(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  const loginLines = logins.accounts.map(
    ({ role, email, password }) => `    ${role.padEnd(9)}${email.padEnd(27)}${password}`,
  );
  console.log(`
  Preview  http://localhost:${expoPort}
  Phone    exp://${lanAddress ?? 'localhost'}:${expoPort} (Expo Go, on the same network)
  API      http://localhost:${apiPort}

  Test logins, organisation code ${logins.organisationCode}
${loginLines.join('\n')}
`);
}

async function startDev(): Promise<void> {
  console.log('Building and starting the server…');
  execFileSync('go', ['-C', 'server', 'build', '-o', 'bin/', './dev'], { stdio: 'inherit' });
  process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);

  const api = startChildProcess('./bin/dev', process.argv.slice(2), 'server');
  if (!(await waitUntilReady(`http://localhost:${apiPort}/readyz`, api))) return;

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', expoPort];
  const expo = startChildProcess(process.execPath, expoArguments, '.');
  if (await waitUntilReady(`http://localhost:${expoPort}/status`, expo)) printAddresses();
}

void startDev();
