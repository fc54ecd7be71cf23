import { Platform, type ScrollViewProps } from 'react-native';

/** Lets a drag dismiss the keyboard, since the number pads of iOS have no key for it. */
export const SCROLL_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // A browser would blur the input on every scroll, including the one that reveals it.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;
