import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '@/components/images/UserAvatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { showErrorToast } from '@/components/ui/Toast';
import { useFollow } from '@/hooks/community/useFollows';
import { usePerson } from '@/hooks/community/usePerson';

export function PersonRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const person = usePerson(userId);
  const { isFollowing, toggle } = useFollow(userId);
  const labelKey = isFollowing ? 'following' : 'follow';

  async function toggleFollow(): Promise<void> {
    const outcome = await toggle.run();
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <Row
      title={person.name}
      leading={<UserAvatar {...person} />}
      actions={
        <Button
          size="small"
          variant={isFollowing ? 'secondary' : 'tinted'}
          label={t(`community.people.${labelKey}`)}
          accessibilityLabel={t(`community.people.${labelKey}Name`, { name: person.name })}
          isLoading={toggle.isPending}
          onPress={toggleFollow}
        />
      }
    />
  );
}
