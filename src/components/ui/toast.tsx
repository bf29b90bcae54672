import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useTheme } from '@/theme/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface ToastOptions {
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastOptions {
  id: number;
  message: string;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast, and announces it to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState(({ toast }) => ({
    toast: { ...options, message, id: (toast?.id ?? 0) + 1 },
  }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

const TONE_ICONS = { neutral: null, success: 'checkmark-circle', danger: 'alert-circle' } as const;
const HEADER_HEIGHT = 48;

function ToastBar({ message, tone = 'neutral', action }: Toast) {
  const { colors, radii } = useTheme();
  const insets = useSafeAreaInsets();
  const icon = TONE_ICONS[tone];
  const color = tone === 'danger' ? 'onFill' : 'background';
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      duration={action || tone === 'danger' ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      onDismiss={hideToast}
      // Below the header, because the keyboard and the main buttons take the bottom of the screen.
      wrapperStyle={{
        top: insets.top + HEADER_HEIGHT,
        bottom: undefined,
        paddingBottom: 0,
        pointerEvents: action ? 'box-none' : 'none',
      }}
      style={{
        marginHorizontal: 12,
        borderRadius: radii.xl,
        backgroundColor: tone === 'danger' ? colors.dangerFill : colors.text,
      }}
    >
      <View role="alert" className="flex-row items-center gap-2">
        {icon && <Icon name={icon} color={color} />}
        <Text weight="medium" color={color} className="flex-1">
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            hitSlop={12}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastBar key={toast.id} {...toast} />;
}
