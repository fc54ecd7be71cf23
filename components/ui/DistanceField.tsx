import type { ReactNode } from 'react';
import { DISTANCE_UNITS } from '@/domain/core/units';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { CodecField, type NumberFieldProps } from './NumberField';
import { createDistanceCodec } from './unitCodecs';

/** Shows the user's units; its value is kilometers. */
export function DistanceField(props: NumberFieldProps): ReactNode {
  const { units } = useProfile();
  const codec = createDistanceCodec(units, useFormatter());
  return <CodecField suffix={DISTANCE_UNITS[units]} {...props} codec={codec} />;
}
