import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CloseBusinessForm } from '@/components/staff/CloseBusinessForm';
import { OwnershipTransfer } from '@/components/staff/OwnershipTransfer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/hooks/business/useClub';

export function OwnershipScreen({ navigation }: ScreenProps<'Ownership'>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const [isConfirming, setIsConfirming] = useState(false);

  if (business.status === 'closed') {
    return (
      <Page title={t('staff.ownership')}>
        <EmptyState
          icon={DoorClosed}
          title={t('staff.close.doneTitle', { businessName: business.name })}
          message={t('staff.close.doneMessage')}
          action={{
            label: t('staff.close.openFinances'),
            onPress: () => navigation.navigate('Finances'),
          }}
        />
      </Page>
    );
  }

  return (
    <Page title={t('staff.ownership')}>
      <Section title={t('staff.transfer.title')}>
        <Card>
          <Text variant="label" color="muted">
            {t('staff.transfer.message')}
          </Text>
          <OwnershipTransfer businessId={business.id} />
        </Card>
      </Section>
      <Section title={t('staff.close.title')}>
        <Card>
          <Text variant="label" color="muted">
            {t('staff.close.message')}
          </Text>
          <Button
            variant="tinted"
            label={t('staff.close.submit')}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      </Section>
      <Sheet
        isOpen={isConfirming}
        title={t('staff.close.confirmTitle')}
        onClose={() => setIsConfirming(false)}>
        <CloseBusinessForm business={business} />
      </Sheet>
    </Page>
  );
}
