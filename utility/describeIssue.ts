import type { ParseKeys } from 'i18next';
import type { z } from 'zod';
import { i18n } from '@/locales/i18n';

/**
 * Translates a validation issue for display under its field. A refinement selects its own text
 * with `params: { textKey }`.
 */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.code === 'custom' && issue.params?.textKey) {
    return t(issue.params.textKey as ParseKeys, { replace: issue.params });
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('common.validation.required');
  }

  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return t('common.validation.chooseOne');
      if (issue.origin === 'string') {
        return t('common.validation.minLength', { limit: issue.minimum });
      }
      return t(issue.inclusive ? 'common.validation.min' : 'common.validation.above', {
        limit: issue.minimum,
      });
    case 'too_big':
      if (issue.origin === 'array') {
        return t('common.validation.maxItems', { limit: issue.maximum });
      }
      if (issue.origin === 'string') {
        return t('common.validation.maxLength', { limit: issue.maximum });
      }
      return t('common.validation.max', { limit: issue.maximum });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'common.validation.integer' : 'common.validation.number');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    default:
      return t('common.validation.invalid');
  }
}
