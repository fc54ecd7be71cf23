import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Refusal } from '@/domain/core/refusal';
import { describeRefusal } from '@/utility/describeRefusal';
import { useKeyboardHeight } from './keyboardController';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a page's bottom action. */
const BOTTOM_OFFSET = 152;
/** Clears a page's bottom action, which stays above the keyboard. */
const KEYBOARD_OFFSET = 88;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});

interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 3500,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: Refusal): void {
  showToast(describeRefusal(error));
}

function renderToast({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const { action } = props;
  if (!isVisible) return null;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      role="status"
      className="mx-4 max-w-[92%] flex-row items-center gap-4 rounded-control bg-ink px-4">
      <Text variant="label" color="white" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <Touchable onPress={runAction} className="min-h-11 min-w-11 justify-center">
          <Text variant="labelStrong" color="white" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Mounted once, above every screen and sheet. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` does nothing on Android.
  const keyboardHeight = useKeyboardHeight();
  return (
    // The hidden toast rests below the window, which would otherwise make the page scrollable.
    <View style={styles.overlay}>
      <Toast
        config={{ message: renderToast }}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
      />
    </View>
  );
}
