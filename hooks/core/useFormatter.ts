import { getFormatter, type Formatter } from '@/domain/core/formatter';
import { useProfileStore } from '@/store/account';
import { useLocale } from './useLocale';

/** Returns the formatter for the user's language and units. */
export function useFormatter(): Formatter {
  const locale = useLocale();
  const units = useProfileStore((state) => state.profile?.units);
  return getFormatter(locale, units);
}
