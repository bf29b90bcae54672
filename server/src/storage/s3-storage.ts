import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { MediaStorage, StoredFile } from './media-storage';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Absent for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;
/** Each part in flight holds 5 MB in memory. */
const CONCURRENT_PART_COUNT = 2;

export function createS3Client({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings) {
  return new S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3Storage(settings: S3Settings): MediaStorage {
  const client = createS3Client(settings);
  const Bucket = settings.bucket;

  async function* listFiles(Prefix?: string): AsyncGenerator<StoredFile> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      for (const { Key, LastModified } of page.Contents ?? []) {
        if (Key && LastModified) yield { key: Key, modifiedAt: LastModified };
      }
    }
  }

  return {
    async write(Key, Body) {
      const params = { Bucket, Key, Body };
      await new Upload({ client, params, queueSize: CONCURRENT_PART_COUNT }).done();
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range }));
      return Body as Readable;
    },
    async getSize(Key) {
      try {
        const { ContentLength } = await client.send(new HeadObjectCommand({ Bucket, Key }));
        return ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async deletePrefix(prefix) {
      for await (const { key } of listFiles(`${prefix}/`)) {
        await client.send(new DeleteObjectCommand({ Bucket, Key: key }));
      }
    },
    listFiles: () => listFiles(),
  };
}
