import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenPostCard } from '@/components/community/HiddenPostCard';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { useHiddenPosts } from '@/hooks/community/useModeration';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const hiddenPosts = useHiddenPosts();
  return (
    <Page title={t('community.moderation.title')} layout="fill">
      <List
        source={hiddenPosts}
        renderItem={(post) => <HiddenPostCard key={post.id} post={post} />}
        empty={{
          icon: ShieldCheck,
          title: t('community.moderation.emptyTitle'),
          message: t('community.moderation.emptyMessage'),
        }}
      />
    </Page>
  );
}
