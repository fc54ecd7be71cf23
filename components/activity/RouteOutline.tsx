import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors } from '@/components/ui/theme';

/** Draws SVG polyline `points` that lie in a 100 × 100 box. */
export function RouteOutline({ points }: { points: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('activity.log.route')}
      className="h-56 rounded-sheet bg-surface p-4">
      <Svg width="100%" height="100%" viewBox="-2 -2 104 104">
        <Polyline
          points={points}
          fill="none"
          stroke={colors.brand}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
