import { useTranslation } from 'react-i18next';
import { getFormatter, type Formatter } from '@/domain/core/formatter';
import { toLocale } from '@/domain/core/locale';
import type { UnitSystem } from '@/domain/core/units';

/** Returns the formatter for the user's language and the units of one exercise. */
export function useUnitFormatter(units: UnitSystem): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(toLocale(i18n.language), units);
}
