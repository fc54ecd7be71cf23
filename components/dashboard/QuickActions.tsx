import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useHasRole } from '@/hooks/business/useClub';

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');

  return (
    <View className="flex-row gap-3">
      {isManager && (
        <Button
          size="small"
          variant="tinted"
          icon={UserPlus}
          label={t('desk.walkIn.title')}
          onPress={() => navigation.navigate('WalkIn')}
          className="flex-1"
        />
      )}
      <Button
        size="small"
        variant="tinted"
        icon={ScanLine}
        label={t('dashboard.scan')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' })}
        className="flex-1"
      />
    </View>
  );
}
