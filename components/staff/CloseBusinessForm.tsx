import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Business } from '@/domain/business/schemas';
import { closeBusinessContract } from '@/domain/staff/contracts';
import { useCallable } from '@/hooks/core/useAction';

export function CloseBusinessForm({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const close = useCallable(closeBusinessContract);
  const [confirmedName, setConfirmedName] = useState('');

  return (
    <>
      <Text color="muted">{t('staff.close.confirmMessage', { businessName: business.name })}</Text>
      <TextField
        label={t('staff.close.nameLabel')}
        autoCorrect={false}
        value={confirmedName}
        onChange={setConfirmedName}
      />
      <SubmitButton
        action={close}
        label={t('staff.close.confirm')}
        isDisabled={confirmedName.trim() === ''}
        onPress={() => close.run({ businessId: business.id, confirmedName })}
      />
    </>
  );
}
