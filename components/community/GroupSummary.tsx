import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { Group } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useJoinRequests } from '@/hooks/community/useGroups';

function JoinRequestsLink({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests, hasMore } = useJoinRequests(groupId);
  if (!requests?.length) return null;

  return (
    <Row
      title={t('community.requests.title')}
      leading={<IconTile icon={UserPlus} />}
      trailing={<Pill tone="brand" label={`${requests.length}${hasMore ? '+' : ''}`} />}
      onPress={() => navigation.navigate('JoinRequests', { groupId })}
    />
  );
}

export function GroupSummary({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useIdentity();
  return (
    <>
      <HeroCard
        label={t(`community.groups.${group.visibility}.title`)}
        figure={group.name}
        caption={group.description}
        badge={t('community.groups.memberCount', { count: group.memberCount })}
      />
      {group.ownerId === userId && group.visibility === 'private' && (
        <JoinRequestsLink groupId={group.id} />
      )}
    </>
  );
}
