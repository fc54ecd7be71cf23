import type { Refusal } from '@/domain/core/refusal';
import { i18n } from '@/locales/i18n';

export function describeRefusal({ code, params }: Pick<Refusal, 'code' | 'params'>): string {
  return i18n.t(`refusals.${code}`, params);
}
