import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** The height of a field's label and the gap above it. */
const LABEL_OFFSET = 40;

/**
 * Scrolls the focused field into view once the keyboard has shrunk the sheet. KeyboardAwareScrollView
 * would overshoot, because it measures the field before the sheet rises.
 */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The declared type omits the null that stands for no focused input.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      const content = contentRef.current;
      if (!input || !content?.contains(input)) return;
      input.measureLayout(content, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
