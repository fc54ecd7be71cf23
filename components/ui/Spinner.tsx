import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from './theme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
    </View>
  );
}
