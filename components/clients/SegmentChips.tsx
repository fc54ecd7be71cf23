import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FilterChips } from '@/components/ui/Chips';
import { SEGMENTS, type Segment } from '@/domain/clients/segments';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';

interface SegmentChipsProps {
  value: Segment;
  onChange(segment: Segment): void;
}

/** The chips wrap on a wide window, where a mouse cannot scroll them sideways. */
export function SegmentChips({ value, onChange }: SegmentChipsProps): ReactNode {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();
  const options = SEGMENTS.map((name) => ({ value: name, label: t(`clients.segments.${name}`) }));
  const props = { label: t('clients.list.segment'), options, value, onChange };
  return isWideWindow ? <ChoiceField {...props} /> : <FilterChips {...props} />;
}
