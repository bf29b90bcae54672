import { View } from 'react-native';

import { mergeClasses } from '@/components/ui';
import { useTheme } from '@/theme/theme';

/** An undefined `color` draws an empty outline. */
export function ColorSwatch({
  color,
  className,
}: {
  color: string | undefined;
  className: string;
}) {
  const { isManga } = useTheme();
  return (
    <View
      className={mergeClasses(
        'rounded-lg border border-border',
        isManga && 'border-2',
        !color && 'border-dashed border-border-strong',
        className,
      )}
      style={{ backgroundColor: color }}
    />
  );
}
