import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  /** Truncates the subtitle, which otherwise wraps. */
  subtitleLineCount?: number;
  /** An avatar, icon tile or thumbnail. */
  leading?: ReactNode;
  /** A pill or amount. It replaces the chevron. */
  trailing?: ReactNode;
  /** Buttons. They are outside the pressable area, so that controls are not nested. */
  actions?: ReactNode;
  /** Pills below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

/** The bordered row of every list. */
export function Row({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  actions,
  children,
  onPress,
}: RowProps): ReactNode {
  const hasChevron = onPress !== undefined && !trailing && !actions;
  return (
    <View className="flex-row items-center rounded-control border border-line bg-white">
      <Touchable onPress={onPress} className="min-h-14 flex-1 flex-row items-center gap-3 p-3">
        {leading}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
          {children ? <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View> : null}
        </View>
        {trailing}
        {hasChevron && <ChevronRight size={20} color={colors.outline} />}
      </Touchable>
      {actions ? <View className="flex-row items-center gap-1 pr-2">{actions}</View> : null}
    </View>
  );
}
