import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { leaveBusinessContract } from '@/domain/staff/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';

/** For managers and instructors. An owner transfers or closes the business instead. */
export function LeaveBusinessRow(): ReactNode {
  const { t } = useTranslation();
  const { id: businessId, name: businessName } = useClub().business;
  const leave = useCallable(leaveBusinessContract);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.leave.title', { businessName }),
      message: t('staff.leave.message'),
      confirmLabel: t('staff.leave.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await leave.run({ businessId });
    showOutcomeToast(outcome, t('staff.leave.done', { businessName }));
  }

  return (
    <MenuRow
      isDestructive
      icon={DoorOpen}
      label={t('staff.leave.label')}
      onPress={confirmLeaving}
    />
  );
}
