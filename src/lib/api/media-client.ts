import { getUploadName } from '@yonkoma/domain/assets/create';
import type { Asset, AssetVariant, NewAssetInput } from '@yonkoma/domain/assets/schemas';
import { requirePixelCount, requireUploadSize } from '@yonkoma/domain/assets/upload-limits';

import type { DeviceServices, PickedMedia } from '@/platform/device-services';

import { type ApiOptions, getAuthorizationHeaders, runRequest } from './create-api-client';
import { UnreachableError } from './errors';

export interface MediaUpload extends Pick<NewAssetInput, 'brandId'> {
  /** The asset's id. A retry passes the same one, so that it cannot add the file twice. */
  id: string;
  workspaceId: string;
  file: PickedMedia;
  /** A frame of a video. */
  thumbnail?: { uri: string; base64: string };
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The operations on assets that carry files instead of JSON. */
export interface MediaClient {
  upload(upload: MediaUpload): Promise<Asset>;
  /** Where to load an asset's file from. Null when the client knows that there is none. */
  getSource(assetId: string, variant: AssetVariant): Promise<MediaSource | null>;
}

/** Refuses a file that is over a limit before any of it is sent or copied. */
export function requireUploadable({ kind, sizeBytes, width, height }: PickedMedia): void {
  requireUploadSize(kind, sizeBytes);
  if (kind === 'image') requirePixelCount(width, height);
}

/** A proxy in front of the API answers errors in HTML. */
function parseReplyBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

export function createHttpMediaClient(
  options: ApiOptions,
  uploadFile: DeviceServices['uploadFile'],
): MediaClient {
  return {
    async upload({ id, workspaceId, brandId, file, thumbnail, onProgress, signal }) {
      requireUploadable(file);
      const url = `${options.baseUrl}/assets/upload?workspaceId=${workspaceId}`;
      const fields = {
        id,
        name: getUploadName(file.fileName),
        ...(brandId && { brandId }),
        ...(thumbnail && { thumbnail: thumbnail.base64 }),
      };
      const asset = await runRequest(options, async (headers) => {
        try {
          const { status, body } = await uploadFile({
            url,
            headers,
            file,
            fields,
            onProgress,
            signal,
          });
          return { status, data: parseReplyBody(body) };
        } catch (cause) {
          // A cancelled upload says nothing about the connection.
          throw signal?.aborted ? cause : new UnreachableError('no reply to the upload', { cause });
        }
      });
      return asset as Asset;
    },

    getSource: (assetId, variant) =>
      Promise.resolve({
        uri: `${options.baseUrl}/assets/${assetId}/${variant}`,
        headers: getAuthorizationHeaders(options.getToken?.() ?? null),
      }),
  };
}
