import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { getCheckInWindow, type ScanVerdict } from '@/domain/desk/attendance';
import type { ScanResult } from '@/domain/desk/contracts';
import { useFormatter } from '@/hooks/core/useFormatter';

const ADMITTED = { icon: Check, surface: 'bg-success' };
const WRONG_TIME = { icon: Clock, surface: 'bg-warning' };
const REJECTED = { icon: X, surface: 'bg-brand' };

const VERDICT_STYLES: Record<ScanVerdict, typeof ADMITTED> = {
  checked_in: ADMITTED,
  already_checked_in: WRONG_TIME,
  too_early: WRONG_TIME,
  too_late: WRONG_TIME,
  cancelled: REJECTED,
  unpaid: REJECTED,
  not_your_session: REJECTED,
  unknown: REJECTED,
};

export function ScanVerdictView({ verdict, booking }: ScanResult): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { icon: VerdictIcon, surface } = VERDICT_STYLES[verdict];
  const clientName = booking?.clientName || t('common.deletedUser');
  const times = booking && {
    ...getCheckInWindow(booking.startsAt),
    checkedInAt: booking.checkedInAt,
    timeZone: booking.timeZone,
  };

  return (
    <>
      <View role="alert" className={`items-center gap-1 rounded-sheet p-6 ${surface}`}>
        <VerdictIcon size={56} strokeWidth={2.5} color={colors.white} />
        <Text variant="stat" color="white" className="text-center">
          {t(`desk.verdicts.${verdict}.title`)}
        </Text>
        <Text color="white" className="text-center">
          {t(`desk.verdicts.${verdict}.detail`, { ...times })}
        </Text>
      </View>
      {booking && (
        <Row
          leading={<Avatar name={clientName} />}
          title={clientName}
          subtitle={`${booking.sessionName} · ${formatDateTime(booking.startsAt, booking.timeZone)}`}
        />
      )}
    </>
  );
}
