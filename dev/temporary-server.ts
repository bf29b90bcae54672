import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase, disableSynchronousCommit } from './databases';
import { type DevServerOptions, startDevServer } from './dev-server';

export type TemporaryServerOptions = Omit<DevServerOptions, 'databaseUrl' | 'mediaDirectory'>;

/** A dev server on a database and media directory of its own, which `close` removes. */
export async function startTemporaryServer(options: TemporaryServerOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  await disableSynchronousCommit(temporaryDatabase.url);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'yonkoma-media-'));
  const server = await startDevServer({
    ...options,
    databaseUrl: temporaryDatabase.url,
    mediaDirectory,
  });
  return {
    ...server,
    mediaDirectory,
    async close() {
      await server.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
