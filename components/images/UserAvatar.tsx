import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '@/components/ui/Avatar';
import { useImageUri } from '@/hooks/images/useImageUri';

interface UserAvatarProps extends Omit<AvatarProps, 'imageUri'> {
  avatarUrl: string | null;
}

export function UserAvatar({ avatarUrl, ...avatarProps }: UserAvatarProps): ReactNode {
  return <Avatar {...avatarProps} imageUri={useImageUri(avatarUrl).data} />;
}
