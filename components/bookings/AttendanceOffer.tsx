import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import type { Booking } from '@/domain/bookings/schemas';
import { useAttendanceLog } from '@/hooks/bookings/useAttendanceLog';
import type { Action } from '@/hooks/core/useAction';
import { i18n } from '@/locales/i18n';

async function addToHistory(addLog: Action<void, void>): Promise<void> {
  const outcome = await addLog.run();
  showOutcomeToast(outcome, i18n.t('bookings.history.added'));
}

/** Offers to add a checked-in booking to the training history, until it has been added. */
export function AttendanceOffer({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { log, addLog } = useAttendanceLog(booking);
  if (log !== null) return null;

  return (
    <Row
      title={booking.sessionName}
      subtitle={t('bookings.history.offer', {
        startsAt: booking.startsAt,
        timeZone: booking.timeZone,
      })}
      leading={<IconTile icon={SPORT_ICONS[booking.sport]} tone="success" />}
      actions={
        <Button
          variant="tinted"
          size="small"
          label={t('common.add')}
          accessibilityLabel={t('bookings.history.addNamed', { name: booking.sessionName })}
          onPress={() => addToHistory(addLog)}
        />
      }
    />
  );
}

/** Adds a checked-in booking to the training history, or opens it there. */
export function AttendanceButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { log, addLog } = useAttendanceLog(booking);

  return log ? (
    <Button
      variant="secondary"
      label={t('bookings.history.open')}
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
    />
  ) : (
    <Button
      icon={Plus}
      label={t('bookings.history.add')}
      isLoading={log === undefined}
      onPress={() => addToHistory(addLog)}
    />
  );
}
