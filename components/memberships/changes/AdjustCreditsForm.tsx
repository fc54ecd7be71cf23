import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { IntegerField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { creditAdjustmentSchema, type DeskChange } from '@/domain/memberships/contracts';
import { useZodForm } from '@/hooks/core/useZodForm';
import type { ChangeFormProps } from './types';

export function AdjustCreditsForm({
  membership,
  action,
  onSubmit,
}: ChangeFormProps<DeskChange>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(creditAdjustmentSchema, {
    kind: 'adjustCredits',
    direction: 'add',
    creditCount: 1,
    reason: '',
  });

  return (
    <>
      <FormField control={control} name="direction">
        {(field) => (
          <SegmentedControl
            {...field}
            label={t('memberships.adjustCredits.title')}
            options={[
              { value: 'add', label: t('common.add') },
              { value: 'remove', label: t('common.remove') },
            ]}
          />
        )}
      </FormField>
      <FormField control={control} name="creditCount">
        {(field) => (
          <IntegerField
            {...field}
            label={t('memberships.credits')}
            hint={t('memberships.adjustCredits.balance', { balance: membership.creditsLeft })}
          />
        )}
      </FormField>
      <FormField control={control} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={t('memberships.adjustCredits.reason')}
            hint={t('memberships.adjustCredits.reasonHint')}
          />
        )}
      </FormField>
      <SubmitButton action={action} label={t('common.save')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}
