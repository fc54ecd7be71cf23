import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { SubstituteField } from '@/components/staff/SubstituteField';
import { UpcomingSessionList } from '@/components/staff/UpcomingSessionList';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { removeStaffContract } from '@/domain/staff/contracts';
import type { StaffMember } from '@/domain/staff/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useStaffMember } from '@/hooks/staff/useStaff';
import { useUpcomingSessions } from '@/hooks/staff/useUpcomingSessions';

type RemovalFormProps = Pick<ScreenProps<'RemoveStaff'>, 'navigation'> & { member: StaffMember };

function RemovalForm({ member, navigation }: RemovalFormProps): ReactNode {
  const { t } = useTranslation();
  const sessions = useUpcomingSessions(member);
  const remove = useCallable(removeStaffContract);
  const [substituteId, setSubstituteId] = useState<string | null>(null);
  const { businessId, userId, displayName: name } = member;

  async function removeMember(): Promise<void> {
    const outcome = await remove.run({ businessId, userId, substituteId });
    if (!outcome.ok) return;
    const count = outcome.data.unassignedCount;
    showToast(
      count > 0 ? t('staff.remove.doneFlagged', { name, count }) : t('staff.remove.done', { name })
    );
    if (navigation.isFocused()) navigation.popTo('Staff');
  }

  const footer = (
    <SubmitButton
      action={remove}
      label={t('staff.remove.submit', { name })}
      onPress={removeMember}
    />
  );

  return (
    <Page isWide layout="fill" title={t('staff.remove.title')} actions={null} footer={footer}>
      <UpcomingSessionList
        sessions={sessions}
        emptyMessage={t('staff.remove.nothingToReassign')}
        onOpenSession={(sessionId) => navigation.navigate('SessionEditor', { sessionId })}>
        <Text color="muted">{t('staff.remove.message', { name })}</Text>
        {sessions.data?.length !== 0 && (
          <SubstituteField member={member} value={substituteId} onChange={setSubstituteId} />
        )}
      </UpcomingSessionList>
    </Page>
  );
}

export function RemoveStaffScreen({ navigation, route }: ScreenProps<'RemoveStaff'>): ReactNode {
  const { t } = useTranslation();
  const source = useStaffMember(useClub().business.id, route.params.userId);

  // The listener reports the removal before the call returns, and the form must stay until then.
  const [loadedMember, setLoadedMember] = useState(source.data);
  if (source.data && !loadedMember) setLoadedMember(source.data);

  return (
    <LoadablePage title={t('staff.remove.title')} source={{ ...source, data: loadedMember }}>
      {(member) => <RemovalForm member={member} navigation={navigation} />}
    </LoadablePage>
  );
}
