import type { Asset } from '@yonkoma/domain/assets/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/platform/device-services';

import { type MediaClient, type MediaUpload, requireUploadable } from '../api/media-client';
import { createSerialQueue } from '../serial-queue';

export type UploadRequest = Pick<MediaUpload, 'id' | 'workspaceId' | 'brandId' | 'file'> & {
  onUploaded: (asset: Asset) => Promise<void>;
  /** Not called for a cancelled upload. */
  onFailed?: () => void;
};

export interface PendingUpload extends UploadRequest {
  /** An image of the file on the phone, or null for a video until a frame is decoded. */
  previewUri: string | null;
  percent: number;
  error: Error | null;
  controller: AbortController;
}

export interface UploadQueue {
  /** Newest first. An upload leaves once it is an asset, or when it is cancelled. */
  uploads: PendingUpload[];
  /** Passing a failed upload retries it. */
  start: (request: UploadRequest) => void;
  cancel: (id: string) => void;
}

/** Sends one file at a time, so that the first is usable soon and a slow connection is not split. */
export function createUploadQueue(
  media: MediaClient,
  device: Pick<DeviceServices, 'createVideoThumbnail' | 'readBase64'>,
): StoreApi<UploadQueue> {
  const enqueue = createSerialQueue();

  return createStore<UploadQueue>((set, get) => {
    const omitUpload = (id: string) => get().uploads.filter((upload) => upload.id !== id);

    function updateUpload(id: string, changes: Partial<PendingUpload>): void {
      set({
        uploads: get().uploads.map((upload) =>
          upload.id === id ? { ...upload, ...changes } : upload,
        ),
      });
    }

    async function createThumbnail({ id, file }: UploadRequest): Promise<MediaUpload['thumbnail']> {
      const frame = file.kind === 'video' ? await device.createVideoThumbnail(file.uri) : null;
      if (!frame) return undefined;
      updateUpload(id, { previewUri: frame.uri });
      return { uri: frame.uri, base64: await device.readBase64(frame.uri) };
    }

    async function send(request: UploadRequest, signal: AbortSignal): Promise<void> {
      const { id, workspaceId, brandId, file } = request;
      if (signal.aborted) return;
      const thumbnail = await createThumbnail(request);
      if (signal.aborted) return;
      const onProgress = (fraction: number) =>
        updateUpload(id, { percent: Math.floor(fraction * 100) });
      await request.onUploaded(
        await media.upload({ id, workspaceId, brandId, file, thumbnail, onProgress, signal }),
      );
      set({ uploads: omitUpload(id) });
    }

    async function run(request: UploadRequest, signal: AbortSignal): Promise<void> {
      try {
        // Checked before the wait, so that the refusal does not come minutes later.
        requireUploadable(request.file);
        await enqueue(() => send(request, signal));
      } catch (error) {
        if (signal.aborted) return;
        request.onFailed?.();
        updateUpload(request.id, { error: error as Error });
      }
    }

    return {
      uploads: [],
      start(request) {
        const controller = new AbortController();
        const previewUri = request.file.kind === 'image' ? request.file.uri : null;
        set({
          uploads: [
            { ...request, previewUri, percent: 0, error: null, controller },
            ...omitUpload(request.id),
          ],
        });
        void run(request, controller.signal);
      },
      cancel(id) {
        get()
          .uploads.find((upload) => upload.id === id)
          ?.controller.abort();
        set({ uploads: omitUpload(id) });
      },
    };
  });
}
