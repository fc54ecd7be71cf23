import type { LucideIcon } from 'lucide-react-native';
import colors from '@/config/colors.json';

/** The colour tokens, for props that take a colour instead of a class name. */
export { colors };

export type Icon = LucideIcon;

export type Tone = 'neutral' | 'brand' | 'success' | 'warning';

/** The tinted background and matching foreground of pills, banners and icon tiles. */
export const TONES = {
  neutral: { background: 'bg-track', text: 'muted', color: colors.muted },
  brand: { background: 'bg-brandTint', text: 'brand', color: colors.brandText },
  success: { background: 'bg-successTint', text: 'success', color: colors.success },
  warning: { background: 'bg-warningTint', text: 'warning', color: colors.warning },
} as const;

/** One choice of a segmented control, chip group or select field. */
export interface Option<Value> {
  value: Value;
  label: string;
}
