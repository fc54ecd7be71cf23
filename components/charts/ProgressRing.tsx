import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/components/ui/theme';

interface ProgressRingProps {
  /** The ring is full from 1. */
  ratio: number;
  size: number;
  color: string;
  /** Shown in the centre. */
  children: ReactNode;
}

export function ProgressRing({ ratio, size, color, children }: ProgressRingProps): ReactNode {
  const center = size / 2;
  const strokeWidth = size / 10;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clamp(ratio || 0, 0, 1) * circumference;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.track} />
        {arcLength > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
