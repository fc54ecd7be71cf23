import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AudienceField } from '@/components/community/AudienceField';
import { DiscardDraftButton } from '@/components/community/DiscardDraftButton';
import { PublishStatus } from '@/components/community/PublishStatus';
import { PhotoGrid } from '@/components/images/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { createPostContract } from '@/domain/community/contracts';
import { MAX_POST_IMAGE_COUNT, MAX_POST_LENGTH } from '@/domain/community/schemas';
import { usePostDraft, type PostDraft } from '@/hooks/community/useDrafts';
import { useCallable } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const draft = usePostDraft();
  const createPost = useCallable(createPostContract);
  // A draft keeps its group, so that resuming it from the feed does not make it public.
  const draftGroupId = draft.hasContent ? draft.value.groupId : null;
  const [groupId, setGroupId] = useState(route.params?.groupId ?? draftGroupId);
  const post = { ...draft.value, groupId };
  const isTooLong = post.text.length > MAX_POST_LENGTH;
  const lengthText = t('community.composer.length', {
    length: post.text.length,
    limit: MAX_POST_LENGTH,
  });

  function updatePost(changes: Partial<PostDraft>): void {
    const updatedPost = { ...post, ...changes };
    setGroupId(updatedPost.groupId);
    draft.setValue(updatedPost);
  }

  async function publishPost(): Promise<void> {
    const outcome = await createPost.run(post);
    if (!outcome.ok) return;
    closeScreen();
    draft.clear();
    showToast(t('community.composer.published'));
  }

  return (
    <Page
      title={t('community.composer.title')}
      actions={draft.hasContent && <DiscardDraftButton onDiscard={draft.clear} />}
      footer={
        <>
          <PublishStatus error={createPost.error} />
          <Button
            label={t('community.composer.publish')}
            isDisabled={!draft.hasContent || isTooLong || !isOnline}
            isLoading={createPost.isPending}
            onPress={publishPost}
          />
        </>
      }>
      <AudienceField value={groupId} onChange={(value) => updatePost({ groupId: value })} />
      <TextField
        multiline
        autoFocus={!draft.hasContent}
        label={t('community.composer.text')}
        placeholder={t('community.composer.placeholder')}
        hint={lengthText}
        error={isTooLong ? lengthText : undefined}
        readOnly={createPost.isPending}
        value={post.text}
        onChange={(text) => updatePost({ text })}
      />
      <PhotoGrid
        label={t('community.composer.photos', { limit: MAX_POST_IMAGE_COUNT })}
        maxCount={MAX_POST_IMAGE_COUNT}
        value={post.images}
        onChange={(images) => updatePost({ images })}
      />
    </Page>
  );
}
