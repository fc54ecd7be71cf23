import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors, type Icon } from './theme';

const VARIANTS = {
  plain: { surface: 'bg-transparent', color: colors.ink },
  muted: { surface: 'bg-transparent', color: colors.muted },
  tinted: { surface: 'bg-brandTint', color: colors.brandText },
  filled: { surface: 'bg-brand', color: colors.white },
  onDark: { surface: 'bg-ink/60', color: colors.white },
};

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  hasBadge?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  hasBadge = false,
}: IconButtonProps): ReactNode {
  const { surface, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${surface} ${isDisabled ? 'opacity-30' : ''}`}>
      <ButtonIcon size={22} color={color} />
      {hasBadge && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-white bg-brand" />
      )}
    </Pressable>
  );
}
