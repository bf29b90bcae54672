import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useDirection } from '@/theme/direction';

export interface Size {
  width: number;
  height: number;
}

/**
 * A decorative drawing that fills its parent. `draw` works in points, with x growing from the start
 * edge, so a drawing mirrors with the layout.
 */
export function Canvas({ draw }: { draw: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);
  const isMirrored = useDirection() === 'rtl';
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures 0 by 0; its last drawing stays for when it returns.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          <G transform={isMirrored ? `matrix(-1 0 0 1 ${size.width} 0)` : undefined}>
            {draw(size)}
          </G>
        </Svg>
      )}
    </View>
  );
}
