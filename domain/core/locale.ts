export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** Maps a language code to a supported locale, with English as the default. */
export function toLocale(languageCode: string | null | undefined): Locale {
  return LOCALES.find((locale) => locale === languageCode) ?? 'en';
}
