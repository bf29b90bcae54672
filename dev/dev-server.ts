import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import { createServer } from '@yonkoma/server/create-server';
import type { Config } from '@yonkoma/server/config';
import { createDatabase } from '@yonkoma/server/database/database';
import { migrateDatabase } from '@yonkoma/server/database/migrate';
import type { Dependencies } from '@yonkoma/server/dependencies';
import { createOutboundFetch } from '@yonkoma/server/http/outbound-fetch';
import { createSmtpMailer } from '@yonkoma/server/mail/mailer';
import { createNetworkClients } from '@yonkoma/server/publishers/network-clients';
import { createDirectoryStorage } from '@yonkoma/server/storage/directory-storage';
import { startWorker } from '@yonkoma/server/worker/start-worker';
import type { RouteOptions } from 'fastify';
import { pino } from 'pino';

import { FakePushSender } from '../test/fakes/fake-push-sender';
import { installAdjustableClock } from './adjustable-clock';
import { advanceClock, waitUntilIdle } from './advance-clock';
import { startFakeNetworks } from './networks/fake-networks';
import { repointConnections } from './repoint-connections';
import { startSmtpSink } from './smtp-sink';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** The address to listen on; loopback by default. */
  host?: string;
  /** A free port by default. */
  port?: number;
  /** The host name in links and media URLs; loopback by default. */
  publicHost?: string;
  /** Further `host:port` pairs that outbound requests may reach. */
  allowedHosts?: string[];
  /** `api` starts no worker. */
  role?: 'api' | 'both';
  logLevel?: string;
  config?: Partial<Config>;
  /** Replaces dependencies, such as one publisher with a `FakePublisher`. */
  overrideDependencies?: (dependencies: Dependencies) => Partial<Dependencies>;
}

const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'yonkoma-development');
const DEV_RATE_LIMIT_MAXIMUM = 1_000;

/** The real API and worker, with the real publishers aimed at fake networks on loopback. */
export async function startDevServer(options: DevServerOptions) {
  const {
    databaseUrl,
    mediaDirectory,
    host = '127.0.0.1',
    port = 0,
    publicHost = '127.0.0.1',
  } = options;
  const logger = pino({ level: options.logLevel ?? 'error' });
  const clock = installAdjustableClock();
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database, databaseUrl);

  const networks = await startFakeNetworks();
  const smtpSink = await startSmtpSink();
  const pushSender = new FakePushSender();
  const allowedHosts = [...networks.allowedHosts, ...(options.allowedHosts ?? [])];
  const outboundFetch = createOutboundFetch(allowedHosts);
  await repointConnections(database, networks, allowedHosts);
  const defaults: Dependencies = {
    config: {
      databaseUrl,
      publicUrl: `http://${publicHost}:${port}`,
      encryptionKeys: [DEV_ENCRYPTION_KEY],
      proxyCount: 0,
      rateLimitMaximum: DEV_RATE_LIMIT_MAXIMUM,
      appLinks: { androidFingerprints: [] },
      ...options.config,
    },
    database,
    clock,
    logger,
    outboundFetch,
    pushSender,
    mailer: createSmtpMailer(smtpSink.url, 'Yonkoma <yonkoma@example.com>'),
    mediaStorage: createDirectoryStorage(mediaDirectory),
    ...createNetworkClients(outboundFetch, networks.networkOptions),
  };
  const dependencies = { ...defaults, ...options.overrideDependencies?.(defaults) };

  const app = createServer(dependencies);
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  // The browser preview calls the API from another origin.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    // The access check answers before the CORS plugin's own hook runs.
    reply.header('access-control-allow-origin', '*');
  });
  await app.listen({ host, port });
  const url = `http://${publicHost}:${(app.server.address() as AddressInfo).port}`;
  dependencies.config.publicUrl = url;
  const worker = options.role === 'api' ? null : await startWorker(dependencies);

  return {
    url,
    routes,
    dependencies,
    database,
    clock,
    networks,
    smtpSink,
    pushSender,
    advanceClock: (minutes: number) => advanceClock({ database, clock }, minutes),
    waitUntilIdle: () => waitUntilIdle({ database, clock }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await networks.close();
      await worker?.stop();
      await smtpSink.close();
      await database.destroy();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
