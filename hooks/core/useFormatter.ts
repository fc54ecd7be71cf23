import { useTranslation } from 'react-i18next';
import { getFormatter, type Formatter } from '@/domain/core/formatter';
import { toLocale } from '@/domain/core/locale';
import { useProfileStore } from '@/store/account';

/** Returns the formatter for the user's language and units. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const units = useProfileStore((state) => state.profile?.units);
  return getFormatter(toLocale(i18n.language), units);
}
