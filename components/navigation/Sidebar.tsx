import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { colors, type Icon } from '@/components/ui/theme';

interface SidebarItemProps {
  icon: Icon;
  label: string;
  isActive: boolean;
  onPress(): void;
}

export function SidebarItem({
  icon: ItemIcon,
  label,
  isActive,
  onPress,
}: SidebarItemProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 rounded-thumbnail px-3 active:opacity-70 ${isActive ? 'bg-brandTint' : ''}`}>
      <ItemIcon size={22} color={isActive ? colors.brandText : colors.muted} />
      <Text variant="labelStrong" color={isActive ? 'brand' : 'muted'}>
        {label}
      </Text>
    </Pressable>
  );
}

export function Sidebar({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="w-52 border-r border-line bg-white xl:w-60" style={{ paddingTop: insets.top }}>
      <ScrollView contentContainerClassName="gap-3 px-3 py-5">
        <Text variant="section" numberOfLines={2} className="px-3">
          {title}
        </Text>
        <View role="tablist">{children}</View>
      </ScrollView>
    </View>
  );
}
