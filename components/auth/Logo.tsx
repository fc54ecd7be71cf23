import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text, type TextColor } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';

/** The mark, an R that kicks a ball, beside the app's name. */
export function Logo({ color }: { color: TextColor }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={36} height={36} viewBox="-14 -12 124 124">
        <Rect x={-14} y={-12} width={124} height={124} rx={34} fill={colors.brand} />
        <Path
          d="M20 80 31 20H55C78 20 77 51 52 51H45L54 63"
          fill="none"
          stroke={colors.white}
          strokeWidth={14}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={70} cy={77} r={10} fill={colors.white} />
      </Svg>
      <Text variant="greeting" color={color}>
        {t('auth.appName')}
      </Text>
    </View>
  );
}
