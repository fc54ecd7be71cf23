import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { colors } from './theme';

/** A hairline that fades out at both ends. */
export function Divider(): ReactNode {
  return (
    <LinearGradient
      colors={[colors.white, colors.line, colors.line, colors.white]}
      locations={[0, 0.2, 0.8, 1]}
      start={[0, 0]}
      end={[1, 0]}
      style={{ height: 1 }}
    />
  );
}
