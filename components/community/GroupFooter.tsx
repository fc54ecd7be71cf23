import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { joinGroupContract, leaveGroupContract } from '@/domain/community/contracts';
import type { Group } from '@/domain/community/schemas';
import type { GroupStatus } from '@/hooks/community/useGroups';
import { useCallable } from '@/hooks/core/useAction';

/** The main action of a group's screen: post, join, ask to join, or withdraw the request. */
export function GroupFooter({ group, status }: { group: Group; status: GroupStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinGroup = useCallable(joinGroupContract);
  const withdrawRequest = useCallable(leaveGroupContract);
  const groupId = group.id;

  async function requestMembership(): Promise<void> {
    withdrawRequest.reset();
    await joinGroup.run({ groupId });
  }

  if (status === 'active') {
    return (
      <Button
        label={t('community.groups.post')}
        onPress={() => navigation.navigate('PostComposer', { groupId })}
      />
    );
  }
  if (status === 'requested') {
    return (
      <>
        <ErrorBanner error={withdrawRequest.error} />
        <Banner icon={Clock} message={t('community.groups.requestPending')} />
        <Button
          variant="secondary"
          label={t('community.groups.withdrawRequest')}
          isLoading={withdrawRequest.isPending}
          onPress={() => withdrawRequest.run({ groupId })}
        />
      </>
    );
  }
  return (
    <SubmitButton
      action={joinGroup}
      label={t(`community.groups.${group.visibility}.join`)}
      onPress={requestMembership}
    />
  );
}
