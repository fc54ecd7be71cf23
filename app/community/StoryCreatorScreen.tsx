import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDraftButton } from '@/components/community/DiscardDraftButton';
import { PublishStatus } from '@/components/community/PublishStatus';
import { PhotoGrid } from '@/components/images/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { createStoryContract } from '@/domain/community/contracts';
import { MAX_CAPTION_LENGTH } from '@/domain/community/schemas';
import { useStoryDraft } from '@/hooks/community/useDrafts';
import { useCallable } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';

export function StoryCreatorScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const draft = useStoryDraft();
  const createStory = useCallable(createStoryContract);
  const { image, caption } = draft.value;

  async function publishStory(): Promise<void> {
    if (image === null) return;
    const outcome = await createStory.run({ image, caption });
    if (!outcome.ok) return;
    closeScreen();
    draft.clear();
    showToast(t('community.stories.published'));
  }

  return (
    <Page
      title={t('community.stories.title')}
      actions={(image !== null || caption !== '') && <DiscardDraftButton onDiscard={draft.clear} />}
      footer={
        <>
          <PublishStatus error={createStory.error} />
          <Button
            label={t('community.stories.publish')}
            isDisabled={image === null || !isOnline}
            isLoading={createStory.isPending}
            onPress={publishStory}
          />
        </>
      }>
      <PhotoGrid
        label={t('community.photo')}
        hint={t('community.stories.hint')}
        maxCount={1}
        value={image === null ? [] : [image]}
        onChange={([pickedImage]) => draft.setValue({ caption, image: pickedImage ?? null })}
      />
      <TextField
        label={t('community.stories.caption')}
        maxLength={MAX_CAPTION_LENGTH}
        readOnly={createStory.isPending}
        value={caption}
        onChange={(text) => draft.setValue({ image, caption: text })}
      />
    </Page>
  );
}
