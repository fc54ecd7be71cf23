import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '@/components/images/UserAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { answerJoinRequestContract } from '@/domain/community/contracts';
import type { GroupMember } from '@/domain/community/schemas';
import { useAgeText } from '@/hooks/community/useAgeText';
import { usePerson } from '@/hooks/community/usePerson';
import { useCallable } from '@/hooks/core/useAction';

export function JoinRequestRow({ request }: { request: GroupMember }): ReactNode {
  const { t } = useTranslation();
  const { groupId, userId, createdAt } = request;
  const { name, avatarUrl } = usePerson(userId);
  const ageText = useAgeText(createdAt);
  const answerRequest = useCallable(answerJoinRequestContract);

  async function sendAnswer(isAccepted: boolean): Promise<void> {
    const outcome = await answerRequest.run({ groupId, userId, isAccepted });
    showOutcomeToast(
      outcome,
      t(`community.requests.${isAccepted ? 'accepted' : 'declined'}`, { name })
    );
  }

  return (
    <Row
      title={name}
      subtitle={ageText}
      leading={<UserAvatar name={name} avatarUrl={avatarUrl} />}
      actions={
        <>
          <IconButton
            icon={X}
            variant="muted"
            label={t('community.requests.decline', { name })}
            isDisabled={answerRequest.isPending}
            onPress={() => sendAnswer(false)}
          />
          <IconButton
            icon={Check}
            variant="filled"
            label={t('community.requests.accept', { name })}
            isDisabled={answerRequest.isPending}
            onPress={() => sendAnswer(true)}
          />
        </>
      }
    />
  );
}
