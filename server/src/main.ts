import { once } from 'node:events';

import { destination, pino } from 'pino';

import { EnvironmentError, readEnvironment } from './environment';
import { startServer } from './start-server';

const LOG_BUFFER_BYTES = 8_192;
const LOG_FLUSH_INTERVAL_MS = 100;

try {
  const settings = readEnvironment(process.env);
  // Registered first, so that a signal during startup also drains the jobs that have begun.
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const logger = pino(
    { level: settings.logLevel },
    destination({ sync: false, minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS }),
  );
  const stopServer = await startServer(settings, logger);
  await stopSignal;
  await stopServer();
  process.exit(0);
} catch (error) {
  if (!(error instanceof EnvironmentError)) throw error;
  console.error(`Invalid configuration:\n${error.message}`);
  process.exit(1);
}
