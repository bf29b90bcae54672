import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/theme/direction';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Row, type RowProps } from './row';
import { getHitSlop, Touchable } from './touchable';

const THUMB_TRAVEL = 20;

// The platform switch follows `I18nManager`, so it would not mirror with the theme.
function SwitchTrack({ value }: { value: boolean }) {
  const { isManga } = useTheme();
  const offset = useDirectionSign() * (value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: DURATIONS.tab }) }],
  }));
  const standardClasses = value
    ? 'border-accent-fill bg-accent-fill'
    : 'border-border-strong bg-border-strong';
  return (
    <View
      className={mergeClasses(
        'h-[30px] w-[50px] flex-row rounded-full border-2',
        isManga ? ['border-text', value && 'bg-text'] : standardClasses,
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={mergeClasses(
            'items-center justify-center rounded-full bg-on-fill',
            isManga ? 'm-0.5 size-[22px] border-2 border-text' : 'size-[26px]',
          )}
        >
          {value && <Icon name="checkmark" size={14} color={isManga ? 'text' : 'accentFill'} />}
        </View>
      </Animated.View>
    </View>
  );
}

interface ToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

function getToggleProps({ value, onValueChange }: ToggleProps) {
  return {
    'aria-checked': value,
    onPress: () => {
      playHaptic('selection');
      onValueChange(!value);
    },
  };
}

export function Switch({
  accessibilityLabel,
  isDisabled,
  ...toggle
}: ToggleProps & { accessibilityLabel: string; isDisabled?: boolean }) {
  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      hitSlop={getHitSlop(30)}
      className={isDisabled ? 'opacity-50' : ''}
      {...getToggleProps(toggle)}
    >
      <SwitchTrack value={toggle.value} />
    </Touchable>
  );
}

type ToggleRowProps = ToggleProps & Omit<RowProps, 'value' | 'onPress' | 'trailing' | 'action'>;

export function SwitchRow({ value, onValueChange, ...rowProps }: ToggleRowProps) {
  return (
    <Row
      role="switch"
      trailing={<SwitchTrack value={value} />}
      {...getToggleProps({ value, onValueChange })}
      {...rowProps}
    />
  );
}

/** The mark of a radio button or checkbox; the control around it carries the role and state. */
export function CheckMark({
  isChecked,
  shape = 'circle',
}: {
  isChecked: boolean;
  shape?: 'circle' | 'square';
}) {
  const { isManga } = useTheme();
  return (
    <View
      className={mergeClasses(
        'size-[22px] items-center justify-center border-[1.5px] border-border-strong',
        shape === 'circle' ? 'rounded-full' : 'rounded-md',
        isChecked && 'border-accent-fill bg-accent-fill',
        isManga && 'border-2 border-text',
      )}
    >
      {isChecked && <Icon name="checkmark" size={15} color="onFill" />}
    </View>
  );
}

export function CheckRow({ value, onValueChange, role = 'checkbox', ...rowProps }: ToggleRowProps) {
  return (
    <Row
      role={role}
      trailing={<CheckMark isChecked={value} shape={role === 'radio' ? 'circle' : 'square'} />}
      {...getToggleProps({ value, onValueChange })}
      {...rowProps}
    />
  );
}
