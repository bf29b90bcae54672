import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/components/ui';
import { useTheme } from '@/theme/theme';

/** The clipped ground of a picture: rounded, or inked in manga. */
export function MediaFrame({ className, ...viewProps }: ViewProps) {
  const { isManga } = useTheme();
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-lg bg-surface',
        isManga && 'border-2 border-text',
        className,
      )}
      {...viewProps}
    />
  );
}
