import { systemClock } from '@yonkoma/domain/common/instants';
import type { Logger } from 'pino';

import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import type { Settings } from './environment';
import { createOutboundFetch } from './http/outbound-fetch';
import { createSmtpMailer } from './mail/mailer';
import { createPushSender } from './notifications/create-push-sender';
import { createNetworkClients } from './publishers/network-clients';
import { createMediaStorage } from './storage/create-media-storage';
import { startWorker } from './worker/start-worker';

const IDLE_CHECK_INTERVAL_MS = 100;

export async function createDependencies(
  settings: Settings,
  logger: Logger,
): Promise<Dependencies> {
  const { config } = settings;
  const database = createDatabase(config.databaseUrl, logger);
  const outboundFetch = createOutboundFetch(settings.outboundAllowedHosts);
  return {
    config,
    database,
    clock: systemClock,
    logger,
    outboundFetch,
    pushSender: createPushSender({ database, clock: systemClock }, settings.push),
    mailer: createSmtpMailer(settings.smtp.url, settings.smtp.from),
    mediaStorage: await createMediaStorage(settings.storage),
    ...createNetworkClients(outboundFetch, settings.networks),
  };
}

/** Starts the API, the worker or both. The returned function drains and stops them. */
export async function startServer(
  settings: Settings,
  logger: Logger,
): Promise<() => Promise<void>> {
  const dependencies = await createDependencies(settings, logger);
  await migrateDatabase(dependencies.database, settings.config.databaseUrl);
  const worker = settings.role === 'api' ? null : await startWorker(dependencies);
  // Imported on demand, so that a worker holds no HTTP framework in memory.
  const app =
    settings.role === 'worker'
      ? null
      : (await import('./create-server')).createServer(dependencies);
  const url = await app?.listen(settings.address);
  logger.info({ role: settings.role, url }, 'server started');
  return async () => {
    // `close` would wait out the keep-alive timeout of each connection that was busy when it began.
    const idleTimer = setInterval(() => app?.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await Promise.all([app?.close(), worker?.stop()]);
    clearInterval(idleTimer);
    await dependencies.database.destroy();
    logger.info('server stopped');
  };
}
