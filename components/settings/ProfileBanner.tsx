import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIdentity, useProfile } from '@/hooks/auth/useAccount';

export function ProfileBanner({ onEdit }: { onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useProfile();
  const { email } = useIdentity();
  return (
    <View className="flex-row items-center gap-3 rounded-sheet bg-ink p-4">
      <View className="rounded-full border-2 border-brand p-0.5">
        <UserAvatar name={displayName} avatarUrl={avatarUrl} />
      </View>
      <View className="flex-1">
        <Text variant="section" color="white" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="label" color="white" numberOfLines={1} className="opacity-80">
          {email}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        variant="filled"
        label={t('settings.profile.edit')}
        onPress={onEdit}
      />
    </View>
  );
}
