import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { IconButton } from './button';
import { mergeClasses } from './merge-classes';
import { IsGroupedContext } from './row';
import { useIsSheetCovered } from './sheet-host';
import { SheetScrollView } from './sheet-scroll-view';
import { COMPACT_FONT_SCALE, Text } from './text';

const DISMISS_DISTANCE = 96;
const TOP_GAP = 8;

export interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, the scrim, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  /** A control at the end of the header. */
  end?: ReactNode;
  /** Stays below the content and above the keyboard; usually a Footer. */
  footer?: ReactNode;
  /** Adds the screen margin and a 16-point gap, for forms. */
  isPadded?: boolean;
  /** Takes the full height and leaves scrolling to the content, such as a List. */
  isFullHeight?: boolean;
}

function SheetSurface({
  isOpen,
  onClose,
  title,
  end,
  footer,
  isPadded,
  isFullHeight,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useLingui();
  const { colors, isManga } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isCovered = useIsSheetCovered(isOpen);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    // With reduced motion this animation still runs, as a fade.
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: DURATIONS.sheet,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isOpen, progress]);

  useEffect(() => {
    if (!isOpen || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isFocused, onClose]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0, { duration: DURATIONS.sheet }));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const surfaceStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      {
        translateY: dragOffset.get() + (isMotionReduced ? 0 : (1 - progress.get()) * windowHeight),
      },
    ],
  }));

  const content = (
    <View
      className={mergeClasses(
        isFullHeight && 'flex-1',
        isPadded && ['gap-4 py-4', isManga ? 'px-3' : 'px-4'],
      )}
    >
      <IsGroupedContext value>{children}</IsGroupedContext>
    </View>
  );

  return (
    <View
      aria-hidden={!isOpen || isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={() => onClose()}
          style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + TOP_GAP }}
        />
        <Animated.View
          style={[
            { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0, flexBasis: isFullHeight ? 0 : 'auto' },
            surfaceStyle,
          ]}
        >
          <View
            role="dialog"
            accessibilityLabel={title}
            className={mergeClasses(
              'shrink grow rounded-t-2xl bg-background',
              isManga && 'border-t-4 border-text',
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={drag}>
              <View
                collapsable={false}
                className={isManga ? 'border-b-[3px] border-text' : 'border-b border-border'}
              >
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
                <View className="min-h-12 flex-row items-center gap-1 px-1.5">
                  <IconButton icon="close" accessibilityLabel={t`Close`} onPress={onClose} />
                  <Text
                    role="heading"
                    variant="header"
                    align="center"
                    numberOfLines={2}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <View className="min-w-11 items-end">{end}</View>
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? content : <SheetScrollView>{content}</SheetScrollView>}
            {footer}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet whose children mount while it is open. They render in the screen's portal host, so
 * they do not see contexts that the screen itself provides. It is a portal and not a native modal,
 * because iOS drops a picker or modal that opens while another one closes.
 */
export function Sheet({ isOpen, ...surfaceProps }: PropsWithChildren<SheetProps>) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    if (isOpen) {
      Keyboard.dismiss();
      return;
    }
    const timeout = setTimeout(() => setIsMounted(false), DURATIONS.sheet);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetSurface isOpen={isOpen} {...surfaceProps} />
    </Portal>
  );
}

/** Open state for a sheet: spread `sheetProps` onto it. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { open: () => setIsOpen(true), close, sheetProps: { isOpen, onClose: close } };
}
