import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** Keeps the tab below a linked screen from loading its data until the user goes back to it. */
export function MountOnFirstFocus({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
