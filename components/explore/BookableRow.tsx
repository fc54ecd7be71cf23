import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface BookableRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** `unpayable` replaces Book with the reason; the row still opens the booking screen. */
  action: 'book' | 'waitlist' | 'unpayable';
  children?: ReactNode;
  onPress(): void;
}

/** The whole row is the button, and its trailing label names the action. */
export function BookableRow({ action, children, ...row }: BookableRowProps): ReactNode {
  const { t } = useTranslation();
  if (action === 'unpayable') {
    return (
      <Row {...row}>
        {children}
        <Text variant="captionStrong" color="warning" className="w-full">
          {t('refusals.payments_unavailable')}
        </Text>
      </Row>
    );
  }

  const isPrimary = action === 'book';
  const actionLabel = (
    <View className={`rounded-full px-3.5 py-2 ${isPrimary ? 'bg-brand' : 'bg-brandTint'}`}>
      <Text variant="labelStrong" color={isPrimary ? 'white' : 'brand'}>
        {t(`explore.page.${action}`)}
      </Text>
    </View>
  );
  return (
    <Row {...row} trailing={actionLabel}>
      {children}
    </Row>
  );
}
