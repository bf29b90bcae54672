import { requireUnexpired } from '@yonkoma/domain/assets/expiry';
import { getFileName } from '@yonkoma/domain/assets/media-types';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import { requireFound } from '@yonkoma/domain/common/errors';

import { useDeviceServices } from '@/contexts/device-services';

import { useWorkspaceMutation } from './use-workspace-mutation';

/** Hands an asset's file to another app, or its address when it is a link to a page. */
export function useShareAsset() {
  const device = useDeviceServices();
  return useWorkspaceMutation({
    async mutationFn(client, asset: Asset) {
      const { mimeType, sourceUrl } = asset;
      if (mimeType === null) return device.shareText(requireFound(sourceUrl, 'sourceUrl'));
      requireUnexpired(asset, device.clock.now());
      const source = requireFound(await client.media.getSource(asset.id, 'content'), 'file');
      return device.shareFile({ ...source, fileName: getFileName(asset), mimeType });
    },
    invalidates: [],
  });
}
