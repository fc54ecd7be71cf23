import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  hero: 'font-bold text-hero',
  stat: 'font-bold text-stat',
  title: 'font-bold text-title',
  greeting: 'font-bold text-greeting',
  section: 'font-bold text-section',
  strong: 'font-semibold text-body',
  body: 'font-sans text-body',
  labelStrong: 'font-semibold text-label',
  label: 'font-sans text-label',
  captionStrong: 'font-semibold text-caption',
  caption: 'font-medium text-caption',
  tab: 'font-semibold text-tab',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brandText',
  success: 'text-success',
  warning: 'text-warning',
  white: 'text-white',
};

export type TextColor = keyof typeof COLORS;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${VARIANTS[variant]} ${COLORS[color]} web:[text-rendering:geometricPrecision] ${className}`}
      {...props}
    />
  );
}
