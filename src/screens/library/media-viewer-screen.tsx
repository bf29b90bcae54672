import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ViewerPage } from '@/components/media/viewer-page';
import { Header, IconButton, Screen, Text } from '@/components/ui';
import { useAssetQuery } from '@/hooks/query/assets';
import type { ScreenProps } from '@/navigation/param-lists';
import { useDirection } from '@/theme/direction';
import { ThemeScope } from '@/theme/theme-scope';

function AltTextCaption({ assetId, altText }: { assetId: string; altText: string | undefined }) {
  const { data: asset } = useAssetQuery(assetId);
  return (
    <ScrollView className="max-h-24 flex-1" contentContainerClassName="px-2 py-3">
      <Text variant="meta" color="textSecondary" align="center">
        {altText ?? asset?.altText}
      </Text>
    </ScrollView>
  );
}

/** Dark, and left to right below its header, because media is never recolored or mirrored. */
export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>) {
  const { assetIds, initialIndex, altTexts } = route.params;
  const { t } = useLingui();
  const direction = useDirection();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = assetIds.length;
  const position = index + 1;
  const activeId = assetIds[index];

  const scrollToPage = (pageIndex: number, animated: boolean) =>
    pagerRef.current?.scrollTo({ x: pageIndex * width, animated });

  return (
    <ThemeScope themeName="dark" direction="ltr" style={{ flex: 1 }}>
      <StatusBar style="light" />
      <Screen>
        <ThemeScope themeName="dark" direction={direction}>
          <Header title={t`Media ${position} of ${total}`} isModal hasBorder={false} />
        </ThemeScope>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => scrollToPage(index, false)}
          onScroll={({ nativeEvent }) =>
            setIndex(
              Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), total - 1),
            )
          }
          className="flex-1"
        >
          {assetIds.map((assetId, pageIndex) => (
            <View key={assetId} aria-hidden={pageIndex !== index} style={{ width, height: '100%' }}>
              {Math.abs(pageIndex - index) <= 1 && (
                <ViewerPage
                  assetId={assetId}
                  isActive={pageIndex === index}
                  isZoomed={isZoomed}
                  onZoomedChange={setIsZoomed}
                />
              )}
            </View>
          ))}
        </ScrollView>
        <View className="min-h-14 flex-row items-center px-1.5">
          {total > 1 && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t({
                message: 'Previous',
                comment: 'The previous photo or video.',
              })}
              isDisabled={isZoomed || index === 0}
              onPress={() => scrollToPage(index - 1, true)}
            />
          )}
          {activeId && <AltTextCaption assetId={activeId} altText={altTexts?.[activeId]} />}
          {total > 1 && (
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t({ message: 'Next', comment: 'The next photo or video.' })}
              isDisabled={isZoomed || position === total}
              onPress={() => scrollToPage(index + 1, true)}
            />
          )}
        </View>
      </Screen>
    </ThemeScope>
  );
}
