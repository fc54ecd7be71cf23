import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { deletePostContract } from '@/domain/community/contracts';
import { groupCollection, type Post } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useFollow } from '@/hooks/community/useFollows';
import { usePerson } from '@/hooks/community/usePerson';
import { useCallable } from '@/hooks/core/useAction';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';
import { ReportForm } from './ReportForm';

export function PostMenu({ post, onDeleted }: { post: Post; onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useIdentity();
  const { name } = usePerson(post.authorId);
  const group = useOptionalLiveDocument(groupCollection, post.groupId).data;
  const { isFollowing, toggle } = useFollow(post.authorId);
  const deletePost = useCallable(deletePostContract);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const isAuthor = post.authorId === userId;
  const deletion = isAuthor ? 'delete' : 'remove';

  async function toggleFollow(): Promise<void> {
    const outcome = await toggle.run();
    showOutcomeToast(
      outcome,
      t(isFollowing ? 'community.people.unfollowed' : 'community.people.followed', { name })
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`community.post.${deletion}.title`),
      message: t(`community.post.${deletion}.message`),
      confirmLabel: t(`common.${deletion}`),
    });
    if (!isConfirmed) return;
    const outcome = await deletePost.run({ postId: post.id });
    showOutcomeToast(outcome, t(`community.post.${deletion}.done`));
    if (outcome.ok) onDeleted?.();
  }

  return (
    <>
      <ActionMenu
        title={t('community.post.by', { name })}
        actions={[
          !isAuthor && {
            icon: isFollowing ? UserMinus : UserPlus,
            label: t(`community.people.${isFollowing ? 'unfollowName' : 'followName'}`, { name }),
            onPress: toggleFollow,
          },
          !isAuthor && {
            icon: Flag,
            label: t('community.report.title'),
            onPress: () => setIsReportOpen(true),
          },
          (isAuthor || group?.ownerId === userId) && {
            icon: Trash,
            label: t(`community.post.${deletion}.action`),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <Sheet
        isOpen={isReportOpen}
        title={t('community.report.title')}
        onClose={() => setIsReportOpen(false)}>
        <ReportForm postId={post.id} onSent={() => setIsReportOpen(false)} />
      </Sheet>
    </>
  );
}
