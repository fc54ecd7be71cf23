import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { changeStaffRoleContract } from '@/domain/staff/contracts';
import { assignableRoleSchema, type StaffMember } from '@/domain/staff/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { RoleOptions } from './RoleOptions';

function RoleForm({ member, onSaved }: { member: StaffMember; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const changeRole = useCallable(changeStaffRoleContract);
  const [role, setRole] = useState(() => assignableRoleSchema.parse(member.role));

  async function saveRole(): Promise<void> {
    const { businessId, userId } = member;
    const outcome = await changeRole.run({ businessId, userId, role });
    if (outcome.ok) onSaved();
  }

  return (
    <>
      <RoleOptions value={role} onChange={setRole} />
      <SubmitButton action={changeRole} label={t('common.save')} onPress={saveRole} />
    </>
  );
}

/** The owner's actions on a manager or instructor. */
export function StaffMenu({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChangingRole, setIsChangingRole] = useState(false);
  const closeSheet = (): void => setIsChangingRole(false);

  return (
    <>
      <ActionMenu
        title={member.displayName}
        actions={[
          {
            icon: ShieldCheck,
            label: t('staff.detail.changeRole'),
            onPress: () => setIsChangingRole(true),
          },
          {
            icon: UserMinus,
            label: t('staff.remove.title'),
            isDestructive: true,
            onPress: () => navigation.navigate('RemoveStaff', { userId: member.userId }),
          },
        ]}
      />
      <Sheet isOpen={isChangingRole} title={t('staff.detail.changeRole')} onClose={closeSheet}>
        <RoleForm member={member} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
