import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MessageInput } from '@/components/ui/MessageInput';
import { showToast } from '@/components/ui/Toast';
import { addCommentContract } from '@/domain/community/contracts';
import { MAX_COMMENT_LENGTH } from '@/domain/community/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useDraft } from '@/hooks/core/useDraft';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { PublishStatus } from './PublishStatus';

export function CommentComposer({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draft = useDraft(`comment/${postId}`, '');
  const addComment = useCallable(addCommentContract);

  async function sendComment(): Promise<void> {
    const outcome = await addComment.run({ postId, text: draft.value });
    if (!outcome.ok) return;
    draft.clear();
    Keyboard.dismiss();
    showToast(t('community.comments.sent'));
  }

  return (
    <>
      <PublishStatus error={addComment.error} />
      <MessageInput
        label={t('community.comments.placeholder')}
        sendLabel={t('community.comments.send')}
        value={draft.value}
        maxLength={MAX_COMMENT_LENGTH}
        isSending={addComment.isPending}
        isSendDisabled={!isOnline}
        onChange={draft.setValue}
        onSend={sendComment}
      />
    </>
  );
}
