import { useTranslation } from 'react-i18next';
import { toLocale, type Locale } from '@/domain/core/locale';

/** Returns the language that the app is showing, which is also known before sign-in. */
export function useLocale(): Locale {
  return toLocale(useTranslation().i18n.language);
}
