import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { Group } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useGroupStatus } from '@/hooks/community/useGroups';

const STATUS_TONES = { owner: 'brand', active: 'success', requested: 'warning' } as const;

export function GroupRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useIdentity();
  const memberStatus = useGroupStatus(group.id).data ?? 'none';
  const status = group.ownerId === userId ? 'owner' : memberStatus;
  const visibilityText = t(`community.groups.${group.visibility}.label`);
  const memberCountText = t('community.groups.memberCount', { count: group.memberCount });

  return (
    <Row
      title={group.name}
      subtitle={`${visibilityText} · ${memberCountText}`}
      leading={<IconTile icon={group.visibility === 'private' ? Lock : Users} />}
      trailing={
        status !== 'none' && (
          <Pill label={t(`community.groups.statuses.${status}`)} tone={STATUS_TONES[status]} />
        )
      }
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );
}
