import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from './theme';

/** Fills its parent, which must clip its overflow. */
export function HeroGradient(): ReactNode {
  return (
    <LinearGradient
      colors={[colors.brandDeep, colors.brand]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
