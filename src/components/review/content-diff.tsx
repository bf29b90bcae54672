import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { diffWords } from '@yonkoma/domain/review/diff-words';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { DiffText } from './diff-text';
import { MediaDiff } from './media-diff';

interface ContentDiffProps {
  title: string;
  subtitle?: string;
  before: Content;
  after: Content;
}

export function ContentDiff({ title, subtitle, before, after }: ContentDiffProps) {
  const { t } = useLingui();
  const textDiff = useMemo(() => diffWords(before.text, after.text), [before.text, after.text]);
  const titleDiff = diffWords(before.title, after.title);
  const addedCount = textDiff.addedWordCount + titleDiff.addedWordCount;
  const removedCount = textDiff.removedWordCount + titleDiff.removedWordCount;
  const countsLabel = t`${plural(addedCount, { one: '# word added', other: '# words added' })}, ${plural(removedCount, { one: '# removed', other: '# removed' })}`;
  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant="label">
            {title}
          </Text>
          {subtitle && (
            <Text variant="meta" color="textTertiary">
              {subtitle}
            </Text>
          )}
        </View>
        <View accessible accessibilityLabel={countsLabel} className="flex-row gap-1.5">
          <Text
            variant="meta"
            weight="bold"
            color="success"
            isTabular
          >{`\u200E+${addedCount}`}</Text>
          <Text
            variant="meta"
            weight="bold"
            color="danger"
            isTabular
          >{`\u200E−${removedCount}`}</Text>
        </View>
      </View>
      {titleDiff.segments.length > 0 && <DiffText weight="bold" segments={titleDiff.segments} />}
      <DiffText segments={textDiff.segments} />
      <MediaDiff before={before} after={after} />
    </View>
  );
}
