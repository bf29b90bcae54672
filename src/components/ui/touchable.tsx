import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'disabled'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TARGET_SIZE - size) / 2);
}

/** The base of every control: labelled, with pressed feedback and no look of its own. */
export function Touchable({
  isDisabled,
  className = '',
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
