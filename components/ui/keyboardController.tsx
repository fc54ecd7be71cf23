import * as keyboardController from 'react-native-keyboard-controller';

export const KeyboardAvoidingView = keyboardController.KeyboardAvoidingView;
export const KeyboardAwareScrollView = keyboardController.KeyboardAwareScrollView;
export const KeyboardProvider = keyboardController.KeyboardProvider;
export const KeyboardStickyView = keyboardController.KeyboardStickyView;

export function useKeyboardHeight(): number {
  return keyboardController.useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
