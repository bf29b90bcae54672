import type { Version } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { Section, Text } from '@/components/ui';

/** The opening panel of the manga thread: the post that the figures talk about. */
export function PostExcerptPanel({ version: { text, assetIds } }: { version: Version }) {
  return (
    <Section isPadded>
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={3} className="flex-1">
          {text}
        </Text>
        {assetIds[0] && <AssetThumbnail assetId={assetIds[0]} size={64} />}
      </View>
    </Section>
  );
}
