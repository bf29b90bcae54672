import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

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

export function createS3Client({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings) {
  return new S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // The default sends a stream in the aws-chunked encoding, which not every S3 server reads.
    requestChecksumCalculation: 'WHEN_REQUIRED',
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
    // One streamed request, because the SDK's multipart upload buffers the file's parts in memory.
    async write(Key, content) {
      if (!('stream' in content)) {
        await client.send(new PutObjectCommand({ Bucket, Key, Body: content }));
        return;
      }
      // The SDK does not notice a body that fails, and would wait for the rest of it.
      const controller = new AbortController();
      content.stream.on('error', (error) => controller.abort(error));
      const command = new PutObjectCommand({
        Bucket,
        Key,
        Body: content.stream,
        ContentLength: content.sizeBytes,
      });
      await client.send(command, { abortSignal: controller.signal });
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
