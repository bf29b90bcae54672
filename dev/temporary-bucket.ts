import { randomUUID } from 'node:crypto';

import { CreateBucketCommand, DeleteBucketCommand, DeleteObjectCommand } from '@aws-sdk/client-s3';
import { createS3Client, createS3Storage } from '@yonkoma/server/storage/s3-storage';

export const TEST_S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

/** An empty bucket on the S3 server at `endpoint`. `drop` deletes it with its files. */
export async function createTemporaryBucket(endpoint: string) {
  const settings = {
    bucket: `test-${randomUUID()}`,
    region: 'us-east-1',
    endpoint,
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? 'yonkoma',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? 'yonkoma-secret',
  };
  const client = createS3Client(settings);
  const Bucket = settings.bucket;
  await client.send(new CreateBucketCommand({ Bucket }));
  async function drop(): Promise<void> {
    for await (const { key } of createS3Storage(settings).listFiles()) {
      await client.send(new DeleteObjectCommand({ Bucket, Key: key }));
    }
    await client.send(new DeleteBucketCommand({ Bucket }));
  }
  return { settings, drop };
}
