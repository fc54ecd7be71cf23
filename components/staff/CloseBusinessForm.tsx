import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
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
      <ErrorBanner error={close.error} />
      <Button
        label={t('staff.close.confirm')}
        isDisabled={confirmedName.trim() === ''}
        isLoading={close.isPending}
        onPress={() => close.run({ businessId: business.id, confirmedName })}
      />
    </>
  );
}
