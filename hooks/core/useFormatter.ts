import { getFormatter, type Formatter } from '@/domain/core/formatter';
import type { UnitSystem } from '@/domain/core/units';
import { useProfileStore } from '@/store/account';
import { useLocale } from './useLocale';

/** Returns the formatter for the user's language and `units`, by default the profile's. */
export function useFormatter(units?: UnitSystem): Formatter {
  const locale = useLocale();
  const profileUnits = useProfileStore((state) => state.profile?.units);
  return getFormatter(locale, units ?? profileUnits);
}
