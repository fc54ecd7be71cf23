import type { TextColor } from '@/components/ui/Text';
import type { SetType } from '@/domain/train/schemas';

export const SET_TYPE_COLORS: Record<SetType, TextColor> = {
  normal: 'ink',
  warmup: 'warning',
  drop: 'success',
  failure: 'brand',
};
