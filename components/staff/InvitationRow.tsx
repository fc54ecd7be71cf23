import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { showErrorToast } from '@/components/ui/Toast';
import { toLocalDate } from '@/domain/core/time';
import { inviteStaffContract, revokeInvitationContract } from '@/domain/staff/contracts';
import type { Invitation } from '@/domain/staff/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';

function ExpiryPill({ expiresAt }: { expiresAt: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const date = formatDate(toLocalDate(expiresAt, useClub().business.timeZone), 'dayMonth');
  if (expiresAt <= now) return <Pill tone="warning" label={t('staff.invite.expired')} />;
  return <Pill label={t('staff.invite.expires', { date })} />;
}

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const invite = useCallable(inviteStaffContract);
  const revoke = useCallable(revokeInvitationContract);
  const { businessId, email, role } = invitation;

  async function resendInvitation(): Promise<void> {
    const outcome = await invite.run({ businessId, email, role });
    showOutcomeToast(outcome, t('staff.invite.sent', { email }));
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.invite.revokeTitle'),
      message: t('staff.invite.revokeMessage', { email }),
      confirmLabel: t('staff.invite.revokeConfirm'),
    });
    if (!isConfirmed) return;
    const outcome = await revoke.run({ businessId, email });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  const actions = [
    { icon: Send, label: t('staff.invite.resend'), onPress: resendInvitation },
    {
      icon: MailX,
      label: t('staff.invite.revoke'),
      isDestructive: true,
      onPress: confirmRevocation,
    },
  ];

  return (
    <Row
      title={t(`common.roles.${role}`)}
      subtitle={email}
      leading={<IconTile icon={Mail} tone="neutral" />}
      actions={<ActionMenu title={email} actions={actions} />}>
      <ExpiryPill expiresAt={invitation.expiresAt} />
    </Row>
  );
}
