import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostCard } from '@/components/community/PostCard';
import { StoriesBar } from '@/components/community/StoriesBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { usePostDraft } from '@/hooks/community/useDrafts';
import { useHiddenPosts, useIsModerator } from '@/hooks/community/useModeration';
import { useFeed } from '@/hooks/community/usePosts';

function ModerationButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiddenPosts = useHiddenPosts();
  return (
    <IconButton
      icon={ShieldCheck}
      label={t('community.moderation.title')}
      hasBadge={Boolean(hiddenPosts.data?.length)}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePostDraft().hasContent) return null;
  return (
    <Banner
      icon={SquarePen}
      message={t('community.feed.draft')}
      action={{ label: t('common.continue'), onPress: () => navigation.navigate('PostComposer') }}
    />
  );
}

function FeedHeader({ hasFeedError }: { hasFeedError: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StoriesBar hasFeedError={hasFeedError} />
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          size="small"
          className="flex-1"
          icon={UserSearch}
          label={t('community.people.title')}
          onPress={() => navigation.navigate('People')}
        />
        <Button
          variant="tinted"
          size="small"
          className="flex-1"
          icon={Users}
          label={t('community.groups.title')}
          onPress={() => navigation.navigate('Groups')}
        />
      </View>
      <DraftBanner />
    </>
  );
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const isModerator = useIsModerator();

  return (
    <Page
      title={t('common.tabs.Community')}
      layout="fill"
      actions={
        <>
          {isModerator && <ModerationButton />}
          <Button
            size="small"
            icon={SquarePen}
            label={t('community.composer.publish')}
            accessibilityLabel={t('community.composer.title')}
            onPress={() => navigation.navigate('PostComposer')}
          />
        </>
      }>
      <List
        source={feed}
        header={<FeedHeader hasFeedError={feed.error !== null} />}
        renderItem={(post) => <PostCard post={post} variant="feed" />}
        empty={{
          icon: Newspaper,
          title: t('community.feed.emptyTitle'),
          message: t('community.feed.emptyMessage'),
          action: {
            label: t('community.feed.browseGroups'),
            onPress: () => navigation.navigate('Groups'),
          },
        }}
      />
    </Page>
  );
}
