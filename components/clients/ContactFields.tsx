import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import type { ClientDetails } from '@/domain/clients/schemas';

export function ContactFields({ control }: { control: Control<ClientDetails> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('clients.form.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('clients.form.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="phone">
        {(field) => (
          <TextField
            {...field}
            label={t('clients.form.phone')}
            inputMode="tel"
            autoComplete="off"
          />
        )}
      </FormField>
    </>
  );
}
