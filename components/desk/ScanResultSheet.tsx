import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import type { Booking } from '@/domain/bookings/schemas';
import { useHasRole } from '@/hooks/business/useClub';
import type { Scanner } from '@/hooks/desk/useScanner';
import { ScanVerdictView } from './ScanVerdictView';

export function ScanResultSheet({ scanner }: { scanner: Scanner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const { result, error, isPending } = scanner;
  const booking = result?.booking;

  function openWalkIn({ sessionId, clientId }: Booking): void {
    scanner.dismissResult();
    navigation.navigate('WalkIn', { sessionId, clientId });
  }

  return (
    <Sheet
      isOpen={scanner.isActive}
      title={t('common.tabs.Scanner')}
      onClose={scanner.dismissResult}>
      {result ? <ScanVerdictView {...result} /> : !error && <Spinner />}
      <ErrorBanner error={error} onRetry={scanner.retryScan} />
      <View className="gap-2">
        {booking && result.verdict === 'too_late' && (
          <Button
            label={t('desk.scanner.admitLate')}
            isLoading={isPending}
            onPress={() => scanner.admitLateArrival(booking.id)}
          />
        )}
        {booking && result.verdict === 'unpaid' && isManager && (
          <Button label={t('desk.actions.takePayment')} onPress={() => openWalkIn(booking)} />
        )}
        <Button
          variant="secondary"
          label={t('desk.scanner.next')}
          onPress={scanner.dismissResult}
        />
      </View>
    </Sheet>
  );
}
