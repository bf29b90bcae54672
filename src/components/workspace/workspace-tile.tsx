import { View } from 'react-native';

import { Text } from '@/components/ui';

export function WorkspaceTile({ name, size = 40 }: { name: string; size?: number }) {
  const [initial = '?'] = name.trim();
  const fontSize = size * 0.4;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-xl bg-text"
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        color="background"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
