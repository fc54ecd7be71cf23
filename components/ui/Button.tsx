import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Text } from './Text';
import { colors, type Icon } from './theme';

const VARIANTS = {
  primary: { surface: 'bg-brand', text: 'white', color: colors.white },
  secondary: { surface: 'border border-outline bg-white', text: 'ink', color: colors.ink },
  tinted: { surface: 'bg-brandTint', text: 'brand', color: colors.brandText },
  plain: { surface: 'bg-transparent', text: 'brand', color: colors.brandText },
  onHero: { surface: 'bg-white', text: 'brand', color: colors.brandText },
  onDark: { surface: 'border border-white', text: 'white', color: colors.white },
} as const;

const DISABLED = { surface: 'bg-track', text: 'muted', color: colors.muted } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: Icon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: ButtonIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { surface, text, color } = isDisabled ? DISABLED : VARIANTS[variant];
  const shape = size === 'large' ? 'min-h-14 rounded-control px-5' : 'min-h-11 rounded-full px-4';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${shape} ${surface} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && ButtonIcon && <ButtonIcon size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'strong' : 'labelStrong'}
        color={text}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
