import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '@/components/ui/Avatar';

interface UserAvatarProps extends Omit<AvatarProps, 'imageUri'> {
  avatarUrl: string | null;
}

export function UserAvatar({ name, size }: UserAvatarProps): ReactNode {
  return <Avatar name={name} size={size} />;
}
