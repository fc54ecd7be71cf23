import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '@/components/ui/Chips';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { SPORTS } from '@/domain/core/sports';
import type { BusinessFieldsProps } from './businessForm';

export function AboutFields({ form: { control } }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const sportOptions = SPORTS.map((sport) => ({
    value: sport,
    label: t(`common.sports.${sport}`),
  }));
  return (
    <>
      <FormField control={control} name="name">
        {(field) => (
          <TextField {...field} label={t('business.fields.name')} autoCapitalize="words" />
        )}
      </FormField>
      <FormField control={control} name="sports">
        {(field) => (
          <MultiChoiceField {...field} label={t('business.fields.sports')} options={sportOptions} />
        )}
      </FormField>
      <FormField control={control} name="description">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('business.fields.description')}
            placeholder={t('business.fields.descriptionPlaceholder')}
          />
        )}
      </FormField>
    </>
  );
}
