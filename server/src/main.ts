import { once } from 'node:events';

import { pino } from 'pino';

import { EnvironmentError, readEnvironment } from './environment';
import { startServer } from './start-server';

try {
  const settings = readEnvironment(process.env);
  const stopServer = await startServer(settings, pino({ level: settings.logLevel }));
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await stopServer();
  process.exit(0);
} catch (error) {
  if (!(error instanceof EnvironmentError)) throw error;
  console.error(`Invalid configuration:\n${error.message}`);
  process.exit(1);
}
