import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';

interface TabProps {
  label: string;
  icon: ReactNode;
  isActive: boolean;
  onPress(): void;
}

function listTabs({ state, descriptors, navigation }: BottomTabBarProps): TabProps[] {
  return state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isActive = index === state.index;
    const color = isActive ? colors.brandText : colors.muted;
    return {
      isActive,
      label: options?.title ?? route.name,
      icon: options?.tabBarIcon?.({ focused: isActive, color, size: 22 }),
      onPress() {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      },
    };
  });
}

/** `children` is shown directly above the tabs. */
export function TabBar({
  children,
  ...props
}: BottomTabBarProps & { children?: ReactNode }): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="bg-white"
      style={{ paddingBottom: props.insets.bottom }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      {children}
      <View className="border-t border-line">
        <View role="tablist" className="h-16 w-full max-w-page flex-row self-center px-1">
          {listTabs(props).map(({ label, icon, isActive, onPress }) => (
            <Pressable
              key={label}
              role="tab"
              aria-selected={isActive}
              onPress={onPress}
              className="shrink grow basis-12 items-center justify-end gap-1 active:opacity-70">
              {icon}
              <Text
                variant="tab"
                color={isActive ? 'brand' : 'muted'}
                allowFontScaling={false}
                className="-mx-2">
                {label}
              </Text>
              <View className={`mt-1 h-[3px] w-9 rounded-t-full ${isActive ? 'bg-brand' : ''}`} />
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
