import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** A sheet mounts below the viewport, and scrolling to it would shift the page. */
const FOCUS_OPTIONS = { preventScroll: true };

/** In a browser, moves the keyboard focus into `dialog` and back on unmount, and handles Escape. */
export function useDialogKeyboard(dialog: RefObject<View | null>, onEscape: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape') onEscape();
  });

  useEffect(() => {
    const element: unknown = dialog.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;

    const previousFocus = document.activeElement;
    if (!element.contains(previousFocus)) element.focus(FOCUS_OPTIONS);
    element.addEventListener('keydown', handleKeyDown);

    return () => {
      element.removeEventListener('keydown', handleKeyDown);
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && previousFocus instanceof HTMLElement) previousFocus.focus(FOCUS_OPTIONS);
    };
  }, [dialog]);
}
