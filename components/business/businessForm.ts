import type { UseFormReturn } from 'react-hook-form';
import type { BusinessDetails, BusinessFormValues } from '@/domain/business/details';
import { i18n } from '@/locales/i18n';

/** The props of each group of fields that the wizard and the profile share. */
export interface BusinessFieldsProps {
  form: UseFormReturn<BusinessFormValues, unknown, BusinessDetails>;
}

const FIELD_LABEL_KEYS = [
  ['name', 'business.fields.name'],
  ['sports', 'business.fields.sports'],
  ['description', 'business.fields.description'],
  ['address', 'business.fields.address'],
  ['city', 'business.fields.city'],
  ['pin', 'business.pin.label'],
  ['timeZone', 'business.timeZone.label'],
  ['openingHours', 'business.hours.title'],
] as const;

/** Names the invalid fields, since their own messages may be scrolled out of view. */
export function describeInvalidFields(form: BusinessFieldsProps['form']): string {
  const invalidFields = FIELD_LABEL_KEYS.filter(([name]) => form.getFieldState(name).invalid);
  const labels = invalidFields.map(([, labelKey]) => i18n.t(labelKey));
  return i18n.t('business.invalidFields', { fields: labels.join(', ') });
}
