import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { showErrorToast } from '@/components/ui/Toast';
import type { Post } from '@/domain/community/schemas';
import { useLike } from '@/hooks/community/useLike';

export function LikeButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { isLiked, likeCount, isPending, toggleLike } = useLike(post);

  async function handlePress(): Promise<void> {
    const outcome = await toggleLike();
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isLiked}
      disabled={isPending}
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-2 active:opacity-70">
      <Heart
        size={20}
        color={isLiked ? colors.brand : colors.muted}
        fill={isLiked ? colors.brand : 'none'}
      />
      <Text variant="labelStrong" color={isLiked ? 'brand' : 'muted'}>
        {t('community.post.likes', { count: likeCount })}
      </Text>
    </Pressable>
  );
}
