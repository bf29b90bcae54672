import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(feedback: keyof typeof FEEDBACK): void {
  // A phone without a vibration motor rejects, and the action that asked must still complete.
  FEEDBACK[feedback]().catch(() => undefined);
}
