import { memo } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/media/asset-image';
import { UnsentBadge } from '@/components/offline/unsent-badge';
import {
  COMPACT_FONT_SCALE,
  Figure,
  InkFrame,
  InkMask,
  Screentone,
  SpeechBubble,
  StageBar,
  Stamp,
  Text,
  Touchable,
  useRowSlant,
} from '@/components/ui';
import { joinFacts } from '@/i18n/join-facts';

import type { CampaignRowProps } from './campaign-row';
import { useCampaignFacts } from './use-campaign-facts';

const COVER_SLANT = 8;

/** The share of a row's slant that falls within its cover, so both panels continue one line. */
const COVER_WIDTH_RATIO = 0.28;

/** The figure follows the row's slant, which a recycled row keeps, so it is not drawn again. */
const FigureCover = memo(function FigureCover({ bottomSlant }: { bottomSlant: number }) {
  return (
    <View className="flex-1 items-center justify-end">
      <Screentone />
      <Figure memberId={String(bottomSlant)} size={84} />
    </View>
  );
});

function Cover({ campaign }: Pick<CampaignRowProps, 'campaign'>) {
  const { bottom = 0 } = useRowSlant();
  if (campaign.coverAssetId) return <AssetImage assetId={campaign.coverAssetId} />;
  return <FigureCover bottomSlant={bottom} />;
}

/** A campaign in the manga theme: its cover and its facts as two neighboring panels. */
export function CampaignPanel({ campaign, onPress }: CampaignRowProps) {
  const { brandName, nextLabel, failures, accessibilityLabel } = useCampaignFacts(campaign);
  const { top = 0, bottom = 0 } = useRowSlant();
  const splitSlant = (widthRatio: number) => ({
    top: top * widthRatio,
    bottom: bottom * widthRatio,
  });
  const textWidthRatio = 1 - COVER_WIDTH_RATIO;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="mx-3 mb-1 flex-row"
    >
      <View
        style={{
          width: `${COVER_WIDTH_RATIO * 100}%`,
          marginTop: Math.max(0, top) * textWidthRatio,
          marginBottom: Math.max(0, -bottom) * textWidthRatio,
        }}
      >
        <View className="absolute inset-0.5 overflow-hidden">
          <Cover campaign={campaign} />
        </View>
        <InkMask slant={{ ...splitSlant(COVER_WIDTH_RATIO), end: COVER_SLANT }} />
      </View>
      <View
        className="-ms-0.5 flex-1 gap-0.5 pb-3.5 pe-3 ps-5 pt-4"
        style={{
          marginTop: Math.max(0, -top) * COVER_WIDTH_RATIO,
          marginBottom: Math.max(0, bottom) * COVER_WIDTH_RATIO,
        }}
      >
        <InkFrame slant={{ ...splitSlant(textWidthRatio), start: COVER_SLANT }} />
        <Text variant="panelTitle" numberOfLines={2}>
          {campaign.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="caption" numberOfLines={2} className="min-w-32 flex-1">
            {joinFacts([nextLabel, brandName])}
          </Text>
          {failures && <Stamp label={failures} size="small" className="-my-1" />}
          <UnsentBadge id={campaign.id} />
        </View>
        <StageBar counts={campaign.statusCounts} className="mt-2" />
      </View>
    </Touchable>
  );
}

/** The first campaign in the manga theme, as the page's opening panel. */
export function CampaignSplashPanel({ campaign, onPress }: CampaignRowProps) {
  const { summary, nextDate, failures, accessibilityLabel } = useCampaignFacts(campaign);
  const slant = useRowSlant();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} className="mx-3 mb-1">
      <View className="m-0.5 min-h-40 flex-row items-center gap-3 overflow-hidden border-b-2 border-text p-3">
        <Screentone texture="focusLines" />
        <View
          className="aspect-square w-[38%] overflow-hidden border-[3px] border-text bg-background"
          style={{ transform: [{ rotate: '3deg' }] }}
        >
          <Cover campaign={campaign} />
        </View>
        <View className="flex-1 items-end gap-1.5">
          <View className="gap-1 self-stretch border-2 border-text bg-background px-3 py-2">
            <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {campaign.name}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {summary}
            </Text>
          </View>
          {nextDate && (
            <SpeechBubble variant="burst" fill="accentFill" className="px-7 py-5">
              <Text
                variant="section"
                color="onFill"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {nextDate}
              </Text>
            </SpeechBubble>
          )}
          {failures && <Stamp label={failures} />}
          <UnsentBadge id={campaign.id} />
        </View>
      </View>
      <StageBar counts={campaign.statusCounts} className="px-3 pb-3.5 pt-2" />
      <InkMask slant={slant} />
    </Touchable>
  );
}
