import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { GroupFooter } from '@/components/community/GroupFooter';
import { GroupMenu } from '@/components/community/GroupMenu';
import { GroupSummary } from '@/components/community/GroupSummary';
import { PostCard } from '@/components/community/PostCard';
import { UnavailablePage } from '@/components/community/UnavailablePage';
import { List } from '@/components/ui/List';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { groupCollection, type Group } from '@/domain/community/schemas';
import { useGroupStatus } from '@/hooks/community/useGroups';
import { useGroupPosts } from '@/hooks/community/usePosts';
import { combineLoadables } from '@/hooks/core/loadable';
import { useLiveDocument } from '@/hooks/core/useLiveData';

function GroupFeed({ group, isMember }: { group: Group; isMember: boolean }): ReactNode {
  const { t } = useTranslation();
  const isReadable = isMember || group.visibility === 'public';
  const posts = useGroupPosts(isReadable ? group : null);
  const emptyState = isReadable ? 'noPosts' : 'locked';
  return (
    <List
      source={isReadable ? posts : []}
      header={<GroupSummary group={group} />}
      renderItem={(post) => <PostCard post={post} variant="group" />}
      empty={{
        icon: isReadable ? Newspaper : Lock,
        title: t(`community.groups.${emptyState}Title`),
        message: t(`community.groups.${emptyState}Message`),
      }}
    />
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const source = combineLoadables({
    group: useLiveDocument(groupCollection, route.params.groupId),
    status: useGroupStatus(route.params.groupId),
  });
  if (source.error?.code === 'not_found') return <UnavailablePage subject="group" />;

  return (
    <Page
      title={t('community.groups.group')}
      layout="fill"
      actions={
        source.data?.status === 'active' && (
          <GroupMenu group={source.data.group} onLeft={closeScreen} />
        )
      }
      footer={source.data && <GroupFooter {...source.data} />}>
      <LoadableView source={source}>
        {({ group, status }) => <GroupFeed group={group} isMember={status === 'active'} />}
      </LoadableView>
    </Page>
  );
}
