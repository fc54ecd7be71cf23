import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

// A browser keeps a focused field above the keyboard by itself. The phone's library does nothing
// there, but would add itself and Reanimated, 0.9 MB, to the scripts that load before sign-in.

export const KeyboardAvoidingView = View;
export const KeyboardAwareScrollView = ScrollView;
export const KeyboardProvider = Fragment;
export const KeyboardStickyView = View;

export function useKeyboardHeight(): number {
  return 0;
}
