import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Post } from '@/domain/community/schemas';
import { LikeButton } from './LikeButton';
import { PostHeader } from './PostHeader';
import { PostImages } from './PostImages';
import { PostMenu } from './PostMenu';

const PREVIEW_LINE_COUNT = 6;

interface PostCardProps {
  post: Post;
  /** The screen that shows the card. */
  variant: 'feed' | 'group' | 'detail';
  onDeleted?: () => void;
}

export function PostCard({ post, variant, onDeleted }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDetail = variant === 'detail';
  const openPost = isDetail ? undefined : () => navigation.navigate('Post', { postId: post.id });

  // The list recycles cards, so the keys reset the state that belongs to one post.
  return (
    <View className="rounded-sheet border border-line bg-white px-4 pb-1 pt-4">
      <View className="gap-3">
        <View className="-mr-3 flex-row items-center">
          <PostHeader post={post} hasGroupLink={variant !== 'group'} />
          <PostMenu key={post.id} post={post} onDeleted={onDeleted} />
        </View>
        {post.text !== '' && (
          <Touchable onPress={openPost} className="-my-3 min-h-11 py-3">
            <Text numberOfLines={isDetail ? undefined : PREVIEW_LINE_COUNT} selectable={isDetail}>
              {post.text}
            </Text>
          </Touchable>
        )}
        <PostImages imageUrls={post.imageUrls} />
      </View>
      <View className="mt-1 flex-row flex-wrap gap-x-5">
        <LikeButton key={post.id} post={post} />
        {!isDetail && (
          <Touchable onPress={openPost} className="min-h-11 flex-row items-center gap-2">
            <MessageCircle size={20} color={colors.muted} />
            <Text variant="labelStrong" color="muted">
              {t('community.post.comments', { count: post.commentCount })}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
