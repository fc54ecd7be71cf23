import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { deleteCommentContract } from '@/domain/community/contracts';
import type { Comment } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useAgeText } from '@/hooks/community/useAgeText';
import { usePerson } from '@/hooks/community/usePerson';
import { useCallable } from '@/hooks/core/useAction';

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useIdentity();
  const author = usePerson(comment.authorId);
  const ageText = useAgeText(comment.createdAt);
  const deleteComment = useCallable(deleteCommentContract);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.comments.deleteTitle'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const outcome = await deleteComment.run({ commentId: comment.id });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <View className="flex-row gap-3">
      <UserAvatar {...author} size="small" />
      <View className="flex-1 flex-row rounded-control bg-surface">
        <View className="flex-1 gap-0.5 px-3 py-2.5">
          <View className="flex-row items-baseline gap-2">
            <Text variant="labelStrong" numberOfLines={1} className="shrink">
              {author.name}
            </Text>
            <Text variant="caption" color="muted" className="shrink-0">
              {ageText}
            </Text>
          </View>
          <Text selectable>{comment.text}</Text>
        </View>
        {comment.authorId === userId && (
          <IconButton
            icon={Trash}
            variant="muted"
            label={t('community.comments.delete')}
            isDisabled={deleteComment.isPending}
            onPress={confirmDeletion}
          />
        )}
      </View>
    </View>
  );
}
