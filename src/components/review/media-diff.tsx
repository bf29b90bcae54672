import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { diffMedia } from '@yonkoma/domain/review/diff-media';
import { diffWords } from '@yonkoma/domain/review/diff-words';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { Badge, Text } from '@/components/ui';

import { DiffText } from './diff-text';

const THUMBNAIL_SIZE = 64;

const CHANGE_BADGES = {
  added: {
    label: msg({ message: 'Added', comment: 'Of an attachment.' }),
    tone: 'success',
    icon: 'add',
  },
  removed: {
    label: msg({ message: 'Removed', comment: 'Of an attachment.' }),
    tone: 'danger',
    icon: 'remove',
  },
  moved: {
    label: msg({ message: 'Moved', comment: 'Of an attachment.' }),
    tone: 'info',
    icon: 'swap-horizontal',
  },
} as const;

export function MediaDiff({ before, after }: { before: Content; after: Content }) {
  const { t } = useLingui();
  const changes = diffMedia(before, after);
  const altTextChanges = changes.filter(
    ({ type, altTextBefore, altTextAfter }) => type !== 'removed' && altTextBefore !== altTextAfter,
  );
  if (changes.length === 0) return null;
  const isUnchanged =
    altTextChanges.length === 0 && changes.every(({ type }) => type === 'unchanged');
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-start gap-2">
        {changes.map(({ assetId, type }) => (
          <View key={assetId} className="items-start gap-1">
            <View className={type === 'removed' ? 'opacity-40' : undefined}>
              <AssetThumbnail assetId={assetId} size={THUMBNAIL_SIZE} />
            </View>
            {type !== 'unchanged' && (
              <Badge {...CHANGE_BADGES[type]} label={t(CHANGE_BADGES[type].label)} />
            )}
          </View>
        ))}
        {isUnchanged && (
          <Text
            variant="meta"
            color="textTertiary"
            className="self-center"
          >{t`Media unchanged`}</Text>
        )}
      </View>
      {altTextChanges.map(({ assetId, altTextBefore, altTextAfter }) => (
        <View key={assetId} className="flex-row gap-3">
          <AssetThumbnail assetId={assetId} size={36} />
          <View className="flex-1">
            <Text variant="caption" color="textTertiary">{t`Alt text`}</Text>
            <DiffText variant="meta" segments={diffWords(altTextBefore, altTextAfter).segments} />
          </View>
        </View>
      ))}
    </View>
  );
}
