import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { useStorageFailureStore } from '@/store/accountStorage';

/** Stays below every screen while a write to the device's storage is failing. */
export function StorageFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasFailure = useStorageFailureStore((state) => state.failedKeys.length > 0);
  if (!hasFailure) return null;
  return (
    <View className="bg-white px-2 pt-2" style={{ paddingBottom: insets.bottom + 8 }}>
      <Banner tone="brand" message={t('refusals.storage_failed')} />
    </View>
  );
}
