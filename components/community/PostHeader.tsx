import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { groupCollection, type Post } from '@/domain/community/schemas';
import { useAgeText } from '@/hooks/community/useAgeText';
import { usePerson } from '@/hooks/community/usePerson';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';

interface PostHeaderProps {
  post: Post;
  /** Names the post's group, and opens it when pressed. */
  hasGroupLink: boolean;
}

export function PostHeader({ post, hasGroupLink }: PostHeaderProps): ReactNode {
  const navigation = useNavigation();
  const author = usePerson(post.authorId);
  const ageText = useAgeText(post.createdAt);
  const group = useOptionalLiveDocument(groupCollection, hasGroupLink ? post.groupId : null).data;

  return (
    <Touchable
      onPress={group ? () => navigation.navigate('Group', { groupId: group.id }) : undefined}
      className="shrink grow flex-row items-center gap-3">
      <UserAvatar {...author} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {author.name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="muted" className="shrink-0">
            {group ? `${ageText} ·` : ageText}
          </Text>
          {group?.visibility === 'private' && (
            <View>
              <Lock size={12} color={colors.brandText} />
            </View>
          )}
          {group && (
            <Text variant="captionStrong" color="brand" numberOfLines={1} className="shrink">
              {group.name}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
