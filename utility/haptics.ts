import * as Haptics from 'expo-haptics';
import { noop } from 'es-toolkit/function';

// A device without a vibration motor may reject these calls, which needs no handling.

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}

export function playErrorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(noop);
}
