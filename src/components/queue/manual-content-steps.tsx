import { useLingui } from '@lingui/react/macro';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { splitByEntities } from '@yonkoma/domain/text/find-entities';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { useState } from 'react';
import { View } from 'react-native';

import { MediaGrid } from '@/components/media/media-grid';
import { IconButton, Panel, showToast, Text } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useAssetsByIdsQuery } from '@/hooks/query/assets';
import { useCopyText } from '@/hooks/use-copy-text';
import { useNow } from '@/hooks/use-now';
import { useShareAsset } from '@/hooks/use-share-asset';
import { getErrorMessage } from '@/i18n/errors';

import { ManualStep } from './manual-step';

function CopyableField({ label, text }: { label: string; text: string }) {
  const { t } = useLingui();
  const copy = useCopyText();
  return (
    <Panel className="flex-row items-center py-1 pe-1">
      <View className="flex-1">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text numberOfLines={3}>{text}</Text>
      </View>
      <IconButton
        icon="copy-outline"
        size={18}
        accessibilityLabel={t`Copy: ${label}`}
        onPress={() => copy(text)}
      />
    </Panel>
  );
}

export function CopyTextStep({ version: { title, text } }: { version: Version }) {
  const { t } = useLingui();
  const copy = useCopyText();
  return (
    <ManualStep
      stepNumber={1}
      title={t`Copy the text`}
      action={{
        label: t({ message: 'Copy', comment: 'Verb.' }),
        icon: 'copy-outline',
        onPress: () => copy(text),
      }}
    >
      {title !== '' && <CopyableField label={t`Title`} text={title} />}
      <Panel>
        <Text selectable>
          {splitByEntities(text).map((segment, index) => (
            <Text key={index} color={segment.type === 'text' ? undefined : 'accentText'}>
              {segment.text}
            </Text>
          ))}
        </Text>
      </Panel>
    </ManualStep>
  );
}

/** A phone shares either text or one file, so the files go one by one and the text is copied. */
export function ShareStep({ version: { text, assetIds, altTexts } }: { version: Version }) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const assetsQuery = useAssetsByIdsQuery(assetIds);
  const shareAsset = useShareAsset();
  const [shareCount, setShareCount] = useState(0);
  const now = useNow();
  // A file that cannot be shared would keep the user from reaching the ones after it.
  const assets = (assetsQuery.data ?? []).filter(
    (asset) => !asset.isLinkBroken && !isAssetExpired(asset, now),
  );
  const assetCount = assets.length;
  const assetIndex = assetCount === 0 ? 0 : shareCount % assetCount;
  const assetNumber = assetIndex + 1;

  async function share(): Promise<void> {
    if (assetsQuery.error) throw assetsQuery.error;
    const asset = assets[assetIndex];
    if (!asset) return services.shareText(text);
    await services.copyText(text);
    shareAsset.mutate(asset, { onSuccess: () => setShareCount(shareCount + 1) });
  }

  return (
    <ManualStep
      stepNumber={2}
      title={assetIds.length > 0 ? t`Post it with the media` : t`Post it`}
      action={{
        label:
          assetIndex > 0
            ? t({
                message: `Share ${assetNumber} of ${assetCount}`,
                comment: 'Verb: share the next file with another app.',
              })
            : t`Share to app`,
        icon: 'share-outline',
        isLoading: shareAsset.isPending || (assetIds.length > 0 && assetsQuery.isPending),
        onPress: () =>
          void share().catch((error) => showToast(getErrorMessage(error), { tone: 'danger' })),
      }}
    >
      {assetIds.length > 0 && <MediaGrid assetIds={assetIds} altTexts={altTexts} />}
      {assetIds.map((assetId, index) => {
        const altText = altTexts[assetId];
        const position = index + 1;
        return altText ? (
          <CopyableField key={assetId} label={t`Alt text ${position}`} text={altText} />
        ) : null;
      })}
    </ManualStep>
  );
}
