import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { Destination } from '@yonkoma/domain/connections/schemas';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { DESTINATION_MARKS } from '@/theme/destination-marks';
import { useTheme } from '@/theme/theme';
import { type ColorName, CONTROL_BORDER_WIDTH, type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { selectById } from './select-by-id';
import { Text } from './text';

function Initials({ text, fontSize, color }: { text: string; fontSize: number; color: ColorName }) {
  return (
    <Text
      weight="bold"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      {text}
    </Text>
  );
}

function Circle({ size, tone, children }: PropsWithChildren<{ size: number; tone: Tone }>) {
  const { colors, isManga } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={[
        { width: size, height: size, backgroundColor: colors[fill] },
        isManga && { borderWidth: CONTROL_BORDER_WIDTH, borderColor: colors[text] },
      ]}
    >
      {children}
    </View>
  );
}

const AVATAR_TONES = ['info', 'warning', 'progress', 'approval', 'changes'] as const;

interface AvatarProps {
  name: string;
  /** Selects the color; defaults to `name`. */
  id?: string | null;
  size?: number;
}

export function Avatar({ name, id, size = 36 }: AvatarProps) {
  const { isManga } = useTheme();
  const tone = isManga ? 'inverted' : selectById(AVATAR_TONES, id ?? name);
  const [initial = '?'] = name.trim();
  return (
    <Circle size={size} tone={tone}>
      <Initials text={initial.toUpperCase()} fontSize={size * 0.42} color={TONES[tone].text} />
    </Circle>
  );
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Circle size={size} tone={tone}>
      <Icon name={icon} size={size * 0.55} color={TONES[tone].text} />
    </Circle>
  );
}

export function DestinationIcon({
  destination,
  size = 36,
}: {
  destination: Destination;
  size?: number;
}) {
  const { colors, isManga } = useTheme();
  const mark = DESTINATION_MARKS[destination];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isManga ? 0.14 : 0.28),
        backgroundColor: isManga ? colors.text : mark.color,
      }}
    >
      {'logo' in mark ? (
        <FontAwesome6 name={mark.logo} size={size * 0.56} color={colors.onFill} />
      ) : (
        <Initials text={mark.letters} fontSize={size * 0.42} color="onFill" />
      )}
    </View>
  );
}

/** Pins a network's tile to the bottom end corner of a thumbnail. */
export function DestinationOverlay({
  destination,
  children,
}: PropsWithChildren<{ destination: Destination }>) {
  return (
    <View>
      {children}
      <View className="absolute -bottom-1.5 -end-1.5 rounded-lg bg-background p-0.5">
        <DestinationIcon destination={destination} size={20} />
      </View>
    </View>
  );
}
