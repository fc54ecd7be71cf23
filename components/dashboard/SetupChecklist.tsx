import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/hooks/business/useClub';
import { useSetupSteps, type SetupStep } from '@/hooks/dashboard/useSetupSteps';
import { hideSetupChecklist, useDashboardStore } from '@/store/dashboard';

function RemainingSteps({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useSetupSteps();
  const remainingSteps = steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;

  const doneCount = steps.length - remainingSteps.length;
  const rows: Record<SetupStep['name'], Omit<MenuRowProps, 'label'>> = {
    catalogue: { icon: Dumbbell, onPress: () => navigation.navigate('Catalogue') },
    sessions: { icon: CalendarPlus, onPress: () => navigation.navigate('SessionEditor') },
    plans: { icon: Ticket, onPress: () => navigation.navigate('PlanEditor') },
    clients: { icon: Users, onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }) },
    payouts: { icon: CreditCard, onPress: () => navigation.navigate('Payouts', { businessId }) },
  };

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SectionTitle title={t('dashboard.setup.title')} />
          <Text variant="label" color="muted">
            {t('dashboard.setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </View>
        <IconButton
          icon={X}
          variant="muted"
          label={t('dashboard.setup.hide')}
          onPress={() => hideSetupChecklist(businessId)}
        />
      </View>
      <ProgressBar label={t('dashboard.setup.title')} ratio={doneCount / steps.length} />
      <DividedList>
        {remainingSteps.map(({ name }) => (
          <MenuRow key={name} {...rows[name]} label={t(`dashboard.setup.${name}`)} />
        ))}
      </DividedList>
    </Card>
  );
}

export function SetupChecklist(): ReactNode {
  const { id, status } = useClub().business;
  const isHidden = useDashboardStore((state) => state.hiddenChecklistIds.includes(id));
  return isHidden || status === 'closed' ? null : <RemainingSteps businessId={id} />;
}
