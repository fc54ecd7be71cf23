import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useUnstaffedSessions } from '@/hooks/dashboard/useDashboard';

export function UnstaffedSessionsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useUnstaffedSessions();
  const [nextSession] = sessions;
  if (!nextSession) return null;

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('dashboard.unstaffed.count', { count: sessions.length })}
      action={{
        label: t('dashboard.unstaffed.assign'),
        onPress: () => navigation.navigate('SessionEditor', { sessionId: nextSession.id }),
      }}
    />
  );
}
