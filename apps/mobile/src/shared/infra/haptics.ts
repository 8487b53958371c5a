import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

type HapticType = 'impact' | 'success' | 'warning';

const HAPTICS: Record<HapticType, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(type: HapticType): void {
  void HAPTICS[type]();
}
