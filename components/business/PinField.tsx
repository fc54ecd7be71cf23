import { round } from 'es-toolkit/math';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { getDistanceKm, parseCoordinates } from '@/domain/business/coordinates';
import { findNearestCity } from '@/domain/explore/cities';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useLocale } from '@/hooks/core/useLocale';
import { useCities } from '@/hooks/explore/useCities';

/** Coordinates as text. Naming the nearest city reveals a swapped pair or a missing minus sign. */
export function PinField(props: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDistance } = useFormatter();
  const { data: cities } = useCities();
  const pin = useMemo(() => parseCoordinates(props.value), [props.value]);
  const nearestCity = useMemo(() => pin && cities && findNearestCity(cities, pin), [cities, pin]);

  function describePin(): string {
    if (!pin || !nearestCity) return t('business.pin.hint');
    const distanceKm = round(getDistanceKm(pin, nearestCity), 1);
    return t(`business.pin.${distanceKm === 0 ? 'inCity' : 'nearCity'}`, {
      distance: formatDistance(distanceKm),
      city: nearestCity.name[locale],
      country: nearestCity.countryName[locale],
    });
  }

  return (
    <TextField
      {...props}
      hint={describePin()}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={2000}
    />
  );
}
