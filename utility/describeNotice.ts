import type { Notice } from '@/domain/notices/schemas';
import { i18n } from '@/locales/i18n';

export function describeNotice({ type, params }: Notice): { title: string; body: string } {
  return {
    title: i18n.t(`noticeTypes.${type}.title`, params),
    body: i18n.t(`noticeTypes.${type}.body`, params),
  };
}
