import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { SessionRow } from '@/components/catalogue/SessionRow';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { ClientRow } from '@/components/clients/ClientRow';
import { SeatPicker } from '@/components/desk/SeatPicker';
import { WalkInPaymentField } from '@/components/desk/WalkInPaymentField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SuccessView } from '@/components/ui/SuccessView';
import type { Booking } from '@/domain/bookings/schemas';
import { getCheckInWindow } from '@/domain/desk/attendance';
import { useClub } from '@/hooks/business/useClub';
import { useNow } from '@/hooks/core/useNow';
import { useWalkIn } from '@/hooks/desk/useWalkIn';
import type { DeskParams } from './params';

interface WalkInFormProps {
  initial: DeskParams['WalkIn'];
  onBooked(booking: Booking | null): void;
  onSellPlan(clientId: string): void;
}

function WalkInForm({ initial, onBooked, onSellPlan }: WalkInFormProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClub().business;
  const now = useNow();
  const { client, session, payment, bookSeat, selectClient, selectSession, ...walkIn } =
    useWalkIn(initial);
  const clientId = client?.data?.id;
  const isCheckInOpen = session?.data && now >= getCheckInWindow(session.data.startsAt).opensAt;

  const footer = bookSeat && (
    <SubmitButton
      action={walkIn}
      label={t(isCheckInOpen ? 'desk.walkIn.bookAndCheckIn' : 'bookings.checkout.book')}
      onPress={() => bookSeat().then(onBooked)}
    />
  );

  return (
    <Page isWide title={t('desk.walkIn.title')} footer={footer}>
      <Columns>
        <Section
          title={t('desk.walkIn.client')}
          link={
            client
              ? { label: t('desk.walkIn.changeClient'), onPress: () => selectClient(null) }
              : undefined
          }>
          {client ? (
            <LoadableView source={client}>{(data) => <ClientRow client={data} />}</LoadableView>
          ) : (
            <ClientPicker onSelect={selectClient} />
          )}
        </Section>
        <>
          <Section
            title={t('desk.walkIn.session')}
            link={
              session
                ? { label: t('desk.walkIn.changeSession'), onPress: () => selectSession(null) }
                : undefined
            }>
            {session ? (
              <LoadableView source={session}>
                {(data) => <SessionRow hasDate session={data} timeZone={timeZone} />}
              </LoadableView>
            ) : (
              <SeatPicker onSelect={selectSession} />
            )}
            {walkIn.isSessionFull && !walkIn.isAlreadyBooked && (
              <Banner tone="warning" message={t('desk.walkIn.full')} />
            )}
          </Section>
          {clientId !== undefined && session?.data && (
            <Section
              title={t('bookings.detail.payment')}
              link={{ label: t('memberships.sell.title'), onPress: () => onSellPlan(clientId) }}>
              {walkIn.isAlreadyBooked ? (
                <Banner tone="success" message={t('desk.walkIn.alreadyBooked')} />
              ) : (
                <LoadableView source={payment}>
                  {(data) => data && <WalkInPaymentField payment={data} />}
                </LoadableView>
              )}
            </Section>
          )}
        </>
      </Columns>
    </Page>
  );
}

export function WalkInScreen({ navigation, route }: ScreenProps<'WalkIn'>): ReactNode {
  const { t } = useTranslation();
  const [booking, setBooking] = useState<Booking | null>(null);
  if (!booking) {
    return (
      <WalkInForm
        initial={route.params}
        onBooked={setBooking}
        onSellPlan={(clientId) => navigation.navigate('SellPlan', { clientId })}
      />
    );
  }

  const { clientName, sessionName, startsAt, timeZone } = booking;
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        variant="secondary"
        label={t('desk.walkIn.next')}
        onPress={() => navigation.replace('WalkIn', { sessionId: route.params?.sessionId })}
      />
    </>
  );
  return (
    <Page title={t('desk.walkIn.title')} footer={footer}>
      <View className="grow justify-center">
        <SuccessView
          title={t(
            booking.status === 'checked_in' ? 'desk.walkIn.checkedIn' : 'desk.walkIn.booked'
          )}
          message={t('desk.walkIn.summary', { clientName, sessionName, startsAt, timeZone })}
        />
      </View>
    </Page>
  );
}
