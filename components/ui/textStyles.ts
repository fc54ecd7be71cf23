import type { TextStyle } from 'react-native';

/** Keeps a running clock from jittering. NativeWind's `tabular-nums` class is web-only. */
export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };
