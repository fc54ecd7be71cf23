import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CommentComposer } from '@/components/community/CommentComposer';
import { CommentRow } from '@/components/community/CommentRow';
import { PostCard } from '@/components/community/PostCard';
import { UnavailablePage } from '@/components/community/UnavailablePage';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/Section';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { postCollection, type Post } from '@/domain/community/schemas';
import { isRefusal } from '@/domain/core/refusal';
import { useComments } from '@/hooks/community/usePosts';
import { mapLoadable } from '@/hooks/core/loadable';
import { useLiveDocument } from '@/hooks/core/useLiveData';

function PostThread({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { hasMore, loadMore, ...newestComments } = useComments(post.id);
  const comments = mapLoadable(newestComments, (data) => [...data].reverse());
  const hasEarlierComments = hasMore && post.commentCount > (comments.data?.length ?? Infinity);

  return (
    <List
      source={comments}
      header={
        <>
          <PostCard post={post} variant="detail" onDeleted={closeScreen} />
          {post.commentCount > 0 && (
            <SectionTitle title={t('community.post.comments', { count: post.commentCount })} />
          )}
          {hasEarlierComments && (
            <Button
              variant="tinted"
              size="small"
              label={t('community.comments.showEarlier')}
              onPress={loadMore}
            />
          )}
        </>
      }
      renderItem={(comment) => <CommentRow key={comment.id} comment={comment} />}
      empty={{
        icon: MessageCircle,
        title: t('community.comments.emptyTitle'),
        message: t('community.comments.emptyMessage'),
      }}
    />
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  const post = useLiveDocument(postCollection, route.params.postId);
  if (isRefusal(post.error, 'not_found', 'forbidden')) return <UnavailablePage subject="post" />;

  return (
    <Page
      title={t('community.post.title')}
      layout="fill"
      footer={post.data && <CommentComposer postId={post.data.id} />}>
      <LoadableView source={post}>{(data) => <PostThread post={data} />}</LoadableView>
    </Page>
  );
}
