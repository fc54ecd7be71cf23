import { getFormatter, type Formatter } from '@/domain/core/formatter';
import type { UnitSystem } from '@/domain/core/units';
import { useLocale } from '@/hooks/core/useLocale';

/** Returns the formatter for the user's language and the units of one exercise. */
export function useUnitFormatter(units: UnitSystem): Formatter {
  const locale = useLocale();
  return getFormatter(locale, units);
}
