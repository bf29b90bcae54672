import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, useIsNarrowScreen } from '@/components/ui';

/** True when a row's text needs the full width, so that its button or badge goes below it. */
export function useIsStackedLayout(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsNarrowScreen() || fontScale > COMPACT_FONT_SCALE;
}
