import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

interface HeaderProps {
  title: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function Header({ title, actions, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useHardwareBack(isFocused ? onBack : undefined);
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-2 pr-4">
      <View className="pr-2">
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {title ? (
        <Text role="heading" variant="section" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      ) : (
        <View className="flex-1" />
      )}
      <View className="min-w-11 flex-row items-center justify-end gap-1">{actions}</View>
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title, actions }: Omit<HeaderProps, 'onBack'>): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4">
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}
