import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_WIDTH = 900;

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
