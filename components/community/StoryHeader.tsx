import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { Text } from '@/components/ui/Text';
import { deleteStoryContract } from '@/domain/community/contracts';
import type { Story } from '@/domain/community/schemas';
import { STORY_LIFETIME_MS } from '@/domain/community/stories';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useAgeText } from '@/hooks/community/useAgeText';
import { usePerson } from '@/hooks/community/usePerson';
import { useCallable } from '@/hooks/core/useAction';

export function StoryHeader({ story, onDeleted }: { story: Story; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useIdentity();
  const author = usePerson(story.authorId);
  const ageText = useAgeText(story.expiresAt - STORY_LIFETIME_MS);
  const deleteStory = useCallable(deleteStoryContract);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.stories.deleteTitle'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const outcome = await deleteStory.run({ storyId: story.id });
    showOutcomeToast(outcome, t('community.stories.deleted'));
    if (outcome.ok) onDeleted();
  }

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <UserAvatar {...author} size="small" />
      <View className="flex-1">
        <Text variant="labelStrong" color="white" numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="caption" color="white" className="opacity-70">
          {ageText}
        </Text>
      </View>
      {story.authorId === userId && (
        <IconButton
          icon={Trash}
          variant="onDark"
          label={t('community.stories.delete')}
          isDisabled={deleteStory.isPending}
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}
