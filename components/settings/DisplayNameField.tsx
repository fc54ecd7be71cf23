import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';

export function DisplayNameField(field: FieldBinding<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('settings.profile.name')}
      hint={t('settings.profile.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
