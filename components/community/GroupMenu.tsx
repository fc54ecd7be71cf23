import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { leaveGroupContract } from '@/domain/community/contracts';
import type { Group } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useCallable } from '@/hooks/core/useAction';

function getLeaverRole(group: Group, userId: string): 'lastMember' | 'owner' | 'member' {
  if (group.memberCount === 1) return 'lastMember';
  return group.ownerId === userId ? 'owner' : 'member';
}

export function GroupMenu({ group, onLeft }: { group: Group; onLeft(): void }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useIdentity();
  const leaveGroup = useCallable(leaveGroupContract);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.leave.title', { name: group.name }),
      message: t(`community.leave.messages.${getLeaverRole(group, userId)}`),
      confirmLabel: t('community.leave.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await leaveGroup.run({ groupId: group.id });
    showOutcomeToast(outcome, t('community.leave.done', { name: group.name }));
    if (outcome.ok) onLeft();
  }

  return (
    <ActionMenu
      title={group.name}
      actions={[
        {
          icon: LogOut,
          label: t('community.leave.action'),
          isDestructive: true,
          onPress: confirmLeaving,
        },
      ]}
    />
  );
}
