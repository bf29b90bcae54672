import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const MAX_ICON_COUNT = 5;

/** The first few of a row of round icons, each overlapping the one before it. */
export function OverlappingIcons({ children }: PropsWithChildren) {
  return (
    <View className="flex-row ps-2">
      {Children.map(Children.toArray(children).slice(0, MAX_ICON_COUNT), (icon) => (
        <View className="-ms-2 rounded-full bg-background p-0.5">{icon}</View>
      ))}
    </View>
  );
}
