import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CheckoutPage } from '@/components/bookings/checkout/CheckoutPage';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { useWithBusiness } from '@/hooks/bookings/useWithBusiness';

export function BookSessionScreen({ route }: ScreenProps<'BookSession'>): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const source = useWithBusiness(sessionCollection, sessionId);

  return (
    <LoadablePage title={t('bookings.checkout.title')} source={source}>
      {({ item: session, business }) => (
        <CheckoutPage session={session} business={business} target={{ sessionId }} />
      )}
    </LoadablePage>
  );
}
