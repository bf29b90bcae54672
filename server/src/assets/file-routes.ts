import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import multipart from '@fastify/multipart';
import { type Asset, assetSchema } from '@yonkoma/domain/assets/schemas';
import { DomainError } from '@yonkoma/domain/common/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { toJsonSchema } from '../http/openapi';
import { openPublicMedia } from './public-media';
import { MULTIPART_LIMITS, receiveUpload } from './receive-upload';
import { getAsset } from './repository';
import { sendAssetMedia, sendMediaFile } from './send-media';
import { storeUpload } from './upload';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** A file with no name, which the system frees when it is closed, also after a crash. */
async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `yonkoma-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/** The upload passes through a temporary file, because a video is edited before it is stored. */
async function handleUpload(dependencies: Dependencies, request: FastifyRequest): Promise<Asset> {
  let file;
  try {
    file = await openTemporaryFile();
    return await storeUpload(dependencies, await receiveUpload(request, file), request.actor);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!DISK_FULL_CODES.includes(code)) throw error;
    throw new DomainError('storage_full', `no disk space is left for the upload (code=${code})`);
  } finally {
    await file?.close();
  }
}

export async function registerFileRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post(
    '/assets/upload',
    {
      config: { access: 'edit' },
      schema: {
        summary: 'Upload an image or video to the workspace in the query parameter workspaceId',
        description:
          "Multipart. `file` is required; `id`, `name`, `altText`, `brandId` and a video's `thumbnail`, in base64, are optional.",
        response: { 200: toJsonSchema(assetSchema, 'output') },
      },
    },
    (request) => handleUpload(dependencies, request),
  );

  for (const variant of ['content', 'thumbnail'] as const) {
    app.get<{ Params: { id: string } }>(
      `/assets/:id/${variant}`,
      {
        config: { access: 'read' },
        schema: { summary: `Read an asset's ${variant}; supports Range` },
      },
      async ({ actor, params }, reply) => {
        const asset = await getAsset(
          dependencies.database,
          actor.workspaceId,
          params.id.toLowerCase(),
        );
        return sendAssetMedia(dependencies, reply, asset, variant);
      },
    );
  }

  app.get<{ Params: { token: string; fileName: string } }>(
    '/media/:token/:fileName',
    {
      config: { access: 'public' },
      schema: { summary: 'Read media that a LINE or Viber post refers to' },
    },
    async ({ params }, reply) => {
      const file = await openPublicMedia(dependencies, params.token, params.fileName);
      return sendMediaFile(
        reply.header('cross-origin-resource-policy', 'cross-origin'),
        file,
        'public',
      );
    },
  );
}
