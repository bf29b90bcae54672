import { splitByEntities } from '@yonkoma/domain/text/find-entities';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { MediaGrid } from '@/components/media/media-grid';
import { Text } from '@/components/ui';

/** Content that cannot be edited here. */
export function PostContent({
  content: { title, text, assetIds, altTexts },
}: {
  content: Content;
}) {
  return (
    <View className="gap-3">
      {title !== '' && (
        <Text selectable variant="header">
          {title}
        </Text>
      )}
      <Text selectable variant="input">
        {splitByEntities(text).map((segment, index) =>
          segment.type === 'text' ? (
            segment.text
          ) : (
            <Text key={index} color="accentText">
              {segment.text}
            </Text>
          ),
        )}
      </Text>
      {assetIds.length > 0 && <MediaGrid assetIds={assetIds} altTexts={altTexts} />}
    </View>
  );
}
