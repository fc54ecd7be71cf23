import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePrice } from '@/components/catalogue/describeItems';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface BookableRowProps {
  title: string;
  subtitle: string | null;
  leading: ReactNode;
  priceCents: number;
  /** `unpayable` replaces Book with the reason; the row still opens the booking screen. */
  action: 'book' | 'waitlist' | 'unpayable';
  children?: ReactNode;
  onPress(): void;
}

/** The whole row is the button, and its trailing label names the action. */
export function BookableRow({ action, priceCents, children, ...row }: BookableRowProps): ReactNode {
  const { t } = useTranslation();
  const price = <Text variant="labelStrong">{describePrice(priceCents)}</Text>;
  if (action === 'unpayable') {
    return (
      <Row {...row} trailing={price}>
        {children}
        <Text variant="captionStrong" color="warning" className="w-full">
          {t('refusals.payments_unavailable')}
        </Text>
      </Row>
    );
  }

  const isPrimary = action === 'book';
  const priceAndAction = (
    <View className="items-center gap-1">
      {price}
      <View className={`rounded-full px-3.5 py-1.5 ${isPrimary ? 'bg-brand' : 'bg-brandTint'}`}>
        <Text variant="labelStrong" color={isPrimary ? 'white' : 'brand'}>
          {t(`explore.page.${action}`)}
        </Text>
      </View>
    </View>
  );
  return (
    <Row {...row} trailing={priceAndAction}>
      {children}
    </Row>
  );
}
