import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import { useState } from 'react';

import { MediaGrid } from '@/components/media/media-grid';
import { Button, IconLabel, Section, SectionHeader, StageBar, Text } from '@/components/ui';

import { formatVersionCount } from './use-campaign-facts';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSIBLE_LENGTH = 320;

function IdeaBody({ text }: { text: string }) {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <>
      <Text
        selectable
        color="textSecondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        className="-mt-2"
      >
        {text}
      </Text>
      {isCollapsible && (
        <Button
          label={isExpanded ? t`Show less` : t`Show more`}
          variant="link"
          size="small"
          className="-my-2 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

/** The idea and the heading of its versions, at the top of Campaign detail. */
export function IdeaSummary({ campaign }: { campaign: Campaign }) {
  const { name, ideaTitle, ideaBody, ideaAssetIds, statusCounts, commentCount: count } = campaign;
  return (
    <>
      <Section isPadded>
        {ideaAssetIds.length > 0 && <MediaGrid assetIds={ideaAssetIds} />}
        <Text role="heading" variant="title">
          {ideaTitle || name}
        </Text>
        {ideaBody !== '' && <IdeaBody text={ideaBody} />}
        <StageBar counts={statusCounts} />
      </Section>
      {Object.keys(statusCounts).length > 0 && (
        <SectionHeader
          variant="plain"
          title={formatVersionCount(statusCounts)}
          detail={
            <IconLabel
              icon="chatbubble-outline"
              label={plural(count, { one: '# comment', other: '# comments' })}
            />
          }
        />
      )}
    </>
  );
}
