import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { colors, type Icon } from './theme';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  icon: Icon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  description,
  isDestructive = false,
  hasChevron = !isDestructive,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="strong" color={isDestructive ? 'brand' : 'ink'}>
          {label}
        </Text>
        {description ? (
          <Text variant="label" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron && <ChevronRight size={20} color={colors.outline} />}
    </Touchable>
  );
}
