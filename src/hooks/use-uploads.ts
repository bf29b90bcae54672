import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import type { Asset, MediaKind } from '@yonkoma/domain/assets/schemas';
import { MAX_ASSETS_PER_VERSION } from '@yonkoma/domain/common/limits';
import { type StoreApi, useStore } from 'zustand';

import { showToast, useConfirm } from '@/components/ui';
import { useWorkspaceClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';
import { getErrorMessage } from '@/i18n/errors';
import type { MediaClient } from '@/lib/api/media-client';
import { createId } from '@/lib/create-id';
import { invalidateResources } from '@/lib/query-client';
import { createUploadQueue, type UploadQueue } from '@/lib/uploads/upload-queue';
import type { DeviceServices } from '@/platform/device-services';

import { getAssetQueryKey } from './query/assets';

/** One queue per client: uploads go on when their screen closes, and no other account sees them. */
const queuesByClient = new WeakMap<MediaClient, StoreApi<UploadQueue>>();

function getUploadQueue(media: MediaClient, device: DeviceServices): StoreApi<UploadQueue> {
  const queue = queuesByClient.get(media) ?? createUploadQueue(media, device);
  queuesByClient.set(media, queue);
  return queue;
}

/** The current workspace's uploads that are waiting, running or failed. */
export function useUploadQueue(): UploadQueue {
  const workspace = useWorkspace();
  const queue = useStore(getUploadQueue(useWorkspaceClient().media, useDeviceServices()));
  return {
    ...queue,
    uploads: queue.uploads.filter(({ workspaceId }) => workspaceId === workspace.id),
  };
}

interface PickOptions {
  brandId?: string;
  kinds?: MediaKind[];
  selectionLimit?: number;
  onUploaded?: (asset: Asset) => void;
  /** While true, the grid shows a failure with its cause, and a toast would only cover that. */
  isGridVisible?: () => boolean;
}

/** Returns a function that opens the phone's picker and uploads what the user chooses. */
export function usePickAndUpload() {
  const { t } = useLingui();
  const { media } = useWorkspaceClient();
  const device = useDeviceServices();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const confirm = useConfirm();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Allow access to your photos`,
      message: t`Yonkoma uploads only what you choose. Turn on photo access in your phone’s settings.`,
      confirmLabel: t`Open settings`,
    });
    if (isConfirmed) await device.openSettings();
  }

  async function pickAndUpload({
    brandId,
    kinds = ['image', 'video'],
    selectionLimit = MAX_ASSETS_PER_VERSION,
    onUploaded,
    isGridVisible,
  }: PickOptions): Promise<void> {
    const result = await device.pickMedia({ kinds, selectionLimit });
    if (result.status === 'denied') return offerSettings();
    for (const file of result.files) {
      const { fileName } = file;
      getUploadQueue(media, device)
        .getState()
        .start({
          id: createId(),
          workspaceId: workspace.id,
          brandId,
          file,
          onFailed() {
            if (!isGridVisible?.()) showToast(t`Couldn’t upload ${fileName}`, { tone: 'danger' });
          },
          onUploaded(asset) {
            queryClient.setQueryData(getAssetQueryKey(asset.id), asset);
            onUploaded?.(asset);
            invalidateResources(queryClient, ['activity']);
            // The upload's tile stays until the list has the asset that replaces it.
            return queryClient.invalidateQueries({ queryKey: ['assets', 'list'] });
          },
        });
    }
  }

  return (options: PickOptions): void => {
    pickAndUpload(options).catch((error: unknown) =>
      showToast(getErrorMessage(error), { tone: 'danger' }),
    );
  };
}
