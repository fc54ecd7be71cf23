import { createInstance } from 'i18next';
import { getFormatter } from '@/domain/core/formatter';
import { toLocale } from '@/domain/core/locale';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The texts of both the app and the server's mail. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // Texts are rendered by React or sent as plain-text mail, never as HTML.
  interpolation: { escapeValue: false },
});

// Formats for stored parameters: {{amountCents, money}}, {{localDate, localDate}} and
// {{timestamp, clubTime}}, which also reads the parameter `timeZone`.
i18n.services.formatter?.add('money', (cents: number, language) =>
  getFormatter(toLocale(language)).formatMoney(cents)
);
i18n.services.formatter?.add('localDate', (localDate: string, language) =>
  getFormatter(toLocale(language)).formatDate(localDate)
);
i18n.services.formatter?.add(
  'clubTime',
  (timestamp: number, language, params: { timeZone?: string }) =>
    getFormatter(toLocale(language)).formatDateTime(timestamp, params.timeZone)
);
