import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';

import type { MediaStorage, StoredFile } from './media-storage';

async function ignoreMissingFile<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  const getPath = (key: string) => join(rootDirectory, key);

  async function* listFilesUnder(prefix: string): AsyncGenerator<StoredFile> {
    const names = await ignoreMissingFile(readdir(getPath(prefix)));
    for (const name of names ?? []) {
      const key = posix.join(prefix, name);
      const stats = await ignoreMissingFile(stat(getPath(key)));
      if (stats?.isDirectory()) yield* listFilesUnder(key);
      else if (stats) yield { key, modifiedAt: stats.mtime };
    }
  }

  return {
    async write(key, content) {
      const path = getPath(key);
      const partialPath = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partialPath, 'stream' in content ? content.stream : content, {
          flush: true,
        });
        await rename(partialPath, path);
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    async read(key, range) {
      const file = await open(getPath(key));
      return file.createReadStream(range);
    },
    async getSize(key) {
      const stats = await ignoreMissingFile(stat(getPath(key)));
      return stats?.size ?? null;
    },
    deletePrefix: (prefix) => rm(getPath(prefix), { recursive: true, force: true }),
    listFiles: () => listFilesUnder(''),
  };
}
