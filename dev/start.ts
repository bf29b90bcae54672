import { spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { getLanAddress, getPorts } from './addresses';
import { loadEnvironmentFile } from './databases';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

function startNode(nodeArguments: string[], { env, ...options }: SpawnOptions) {
  return spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
}

loadEnvironmentFile();
const ports = getPorts();
const lanAddress = getLanAddress();

// The app keeps running if the server cannot start, because its demo needs no server.
const server = startNode(['--import', 'tsx', 'dev/server.ts'], {});
const preview = startNode([EXPO_CLI, 'start', '--web', '--port', String(ports.preview)], {
  cwd: join(import.meta.dirname, 'preview'),
  env: {
    BROWSER: 'none',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.api}`,
    EXPO_PUBLIC_DEV_CONSOLE_URL: `http://127.0.0.1:${ports.console}`,
  },
});
const expo = startNode([EXPO_CLI, 'start', '--port', String(ports.expo)], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: `http://${lanAddress}:${ports.api}` },
});

console.log(`
Browser preview  http://localhost:${ports.preview}
Expo for phones  http://${lanAddress}:${ports.expo}
`);

function stopChildren(): void {
  for (const child of [server, preview, expo]) child.kill();
}

// Expo's interactive prompt takes Ctrl+C for itself and then exits with 0.
expo.on('exit', (exitCode) => {
  if (exitCode === 0) stopChildren();
});
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
