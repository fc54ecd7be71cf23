import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { setAvatarContract } from '@/domain/images/contracts';
import { useProfile } from '@/hooks/auth/useAccount';
import { useCallable } from '@/hooks/core/useAction';
import { useImagePicker } from '@/hooks/images/useImagePicker';
import { ImagePickerStatus } from './ImagePickerStatus';
import { UserAvatar } from './UserAvatar';

const AVATAR_EDGE_PIXELS = 400;

/** Shows the signed-in user's avatar, and saves a change at once. */
export function AvatarEditor(): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useProfile();
  const setAvatar = useCallable(setAvatarContract);
  const picker = useImagePicker(([image]) => void setAvatar.run({ image: image ?? null }));
  const isPending = picker.isPending || setAvatar.isPending;

  async function removeAvatar(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('images.removeAvatarTitle'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await setAvatar.run({ image: null });
  }

  return (
    <View className="gap-3">
      <View className="self-center rounded-full border-2 border-brand p-1">
        <UserAvatar name={displayName} avatarUrl={avatarUrl} size="large" />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          variant="tinted"
          size="small"
          icon={Camera}
          label={t(avatarUrl ? 'images.changePhoto' : 'images.addPhoto')}
          isDisabled={picker.isPermissionDenied}
          isLoading={isPending}
          onPress={() => picker.openLibrary({ maxCount: 1, maxEdgePixels: AVATAR_EDGE_PIXELS })}
        />
        {avatarUrl !== null && !isPending && (
          <Button variant="plain" size="small" label={t('common.remove')} onPress={removeAvatar} />
        )}
      </View>
      <ImagePickerStatus picker={picker} />
      <ErrorBanner error={setAvatar.error} />
    </View>
  );
}
