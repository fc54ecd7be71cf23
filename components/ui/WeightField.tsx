import type { ReactNode } from 'react';
import { WEIGHT_UNITS } from '@/domain/core/units';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { CodecField, type NumberFieldProps } from './NumberField';
import { createWeightCodec } from './unitCodecs';

/** Shows the user's units; its value is kilograms. */
export function WeightField(props: NumberFieldProps): ReactNode {
  const { units } = useProfile();
  const codec = createWeightCodec(units, useFormatter());
  return <CodecField suffix={WEIGHT_UNITS[units]} {...props} codec={codec} />;
}
