import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, type PropsWithChildren, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';

import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { useRefreshControl } from './use-refresh-control';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The root of every screen: a column inside the safe area that shrinks above the keyboard. */
export function Screen({ children, testID }: PropsWithChildren<{ testID?: string }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View
        testID={testID}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Keeps a focused field and its error clear of a Footer that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = 112;

interface ScrollAreaProps {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Adds the screen margin and a 16-point gap, for forms. */
  isPadded?: boolean;
  /** Classes of the content. */
  className?: string;
}

export function ScrollArea({
  onRefresh,
  isPadded,
  className,
  children,
}: PropsWithChildren<ScrollAreaProps>) {
  const { isManga } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        className={mergeClasses(
          'grow',
          isPadded && ['gap-4 py-4', isManga ? 'px-3' : 'px-4'],
          className,
        )}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

interface FooterProps {
  /** A line above the buttons, such as the reason that they are disabled. */
  note?: string | null;
}

/** The bar of main buttons below a screen's content. They share its width, and wrap when too long. */
export function Footer({ note, children }: PropsWithChildren<FooterProps>) {
  const { isManga } = useTheme();
  const buttons = Children.toArray(children);
  if (buttons.length === 0 && !note) return null;
  return (
    <View
      className={mergeClasses(
        'gap-2 bg-background pb-2',
        isManga ? 'px-3 pt-2' : 'border-t border-border px-4 pt-3',
      )}
    >
      {note ? (
        <Text variant="meta" color="textTertiary">
          {note}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {Children.map(buttons, (button) => (
          <View className="min-w-[45%] max-w-full grow">{button}</View>
        ))}
      </View>
    </View>
  );
}
