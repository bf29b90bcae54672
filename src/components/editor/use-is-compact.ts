import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_FULL_LAYOUT_HEIGHT = 700;

/** True while the keyboard is open on a short screen, where the bars would leave no room for text. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardState((state) => state.isVisible) && height < MIN_FULL_LAYOUT_HEIGHT;
}
