import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';

interface LinkedCardProps {
  title: string;
  subtitle: string | null;
  leading?: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A titled card that opens another screen. */
export function LinkedCard({
  title,
  subtitle,
  leading,
  onPress,
  children,
}: LinkedCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="label" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <ChevronRight size={20} color={colors.outline} />
      </View>
      {children}
    </Card>
  );
}
