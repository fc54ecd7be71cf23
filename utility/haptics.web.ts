function playVibration(pattern: number[]): void {
  // A browser blocks vibration, and logs an error, until the user has interacted with the page.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}

export function playTapHaptic(): void {
  playVibration([30]);
}

export function playSuccessHaptic(): void {
  playVibration([60, 100, 60]);
}

export function playErrorHaptic(): void {
  playVibration([250]);
}
