import { useLingui } from '@lingui/react/macro';
import { formatHashtags } from '@yonkoma/domain/brands/kit-text';
import type { Brand } from '@yonkoma/domain/brands/schemas';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, Panel, Row, Section, Text, Touchable } from '@/components/ui';
import { useCopyText } from '@/hooks/use-copy-text';

import { ColorSwatch } from './color-swatch';

function KitPart({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: string }>) {
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row justify-between gap-3">
        <Text role="heading" variant="section" color="textSecondary">
          {title}
        </Text>
        {detail && (
          <Text variant="meta" color="textTertiary" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function isKitEmpty({ colors, fonts, toneNotes, hashtagGroups }: Brand): boolean {
  return [colors, fonts, toneNotes, hashtagGroups].every(({ length }) => length === 0);
}

export function BrandKit({ brand: { colors, fonts, toneNotes, hashtagGroups } }: { brand: Brand }) {
  const { t } = useLingui();
  const copyText = useCopyText();
  return (
    <>
      {(colors.length > 0 || fonts.length > 0 || toneNotes !== '') && (
        <Section isPadded>
          {colors.length > 0 && (
            <KitPart title={t`Colors`} detail={t`Tap to copy`}>
              <View className="-mx-[3px] flex-row flex-wrap gap-y-2">
                {colors.map((color, index) => (
                  <Touchable
                    key={index}
                    accessibilityLabel={t`Copy ${color}`}
                    onPress={() => copyText(color)}
                    className="min-w-[20%] gap-1 px-[3px]"
                  >
                    <ColorSwatch color={color} className="h-12" />
                    <Text
                      variant="tabLabel"
                      color="textSecondary"
                      align="center"
                      numberOfLines={1}
                      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                      style={{ writingDirection: 'ltr' }}
                    >
                      {color}
                    </Text>
                  </Touchable>
                ))}
              </View>
            </KitPart>
          )}
          {fonts.length > 0 && (
            <KitPart title={t`Fonts`}>
              <View className="flex-row flex-wrap gap-1.5">
                {fonts.map((font, index) => (
                  <Panel
                    key={index}
                    className="min-h-14 grow basis-2/5 flex-row items-center gap-2.5"
                  >
                    <Icon name="text" size={26} />
                    <Text variant="label" selectable className="flex-1">
                      {font}
                    </Text>
                  </Panel>
                ))}
              </View>
            </KitPart>
          )}
          {toneNotes !== '' && (
            <KitPart title={t`Tone of voice`}>
              <Text selectable>{toneNotes}</Text>
            </KitPart>
          )}
        </Section>
      )}
      {hashtagGroups.length > 0 && (
        <Section title={t`Hashtag groups`} detail={t`Tap to copy`} variant="plain">
          {hashtagGroups.map(({ name, hashtags }, index) => (
            <Row
              key={index}
              title={name}
              subtitle={formatHashtags(hashtags)}
              trailing={<Icon name="copy-outline" size={18} color="textTertiary" />}
              onPress={() => copyText(formatHashtags(hashtags))}
            />
          ))}
        </Section>
      )}
    </>
  );
}
