import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { IntegerField, MoneyField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { PlanTerms } from '@/domain/memberships/schemas';
import { CoverageField } from './CoverageField';

export const DEFAULT_CREDIT_COUNT = 8;
const DEFAULT_VALIDITY_DAYS = 90;
const INTERVALS = ['month', 'year', null] as const;

export function PlanFields({ form }: { form: UseFormReturn<PlanTerms> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [interval, creditsPerPeriod] = useWatch({
    control,
    name: ['interval', 'creditsPerPeriod'],
  });
  const kind = interval ?? 'pack';
  const isUnlimited = creditsPerPeriod === null;

  function setIsUnlimited(isOn: boolean): void {
    form.setValue('creditsPerPeriod', isOn ? null : DEFAULT_CREDIT_COUNT, { shouldDirty: true });
    form.clearErrors('creditsPerPeriod');
  }

  function selectInterval(selectedInterval: PlanTerms['interval']): void {
    if (selectedInterval === interval) return;
    const isPack = selectedInterval === null;
    form.setValue('interval', selectedInterval, { shouldDirty: true });
    form.setValue('validityDays', isPack ? DEFAULT_VALIDITY_DAYS : null, { shouldDirty: true });
    if (isPack && isUnlimited) setIsUnlimited(false);
  }

  return (
    <>
      <SegmentedControl
        label={t('memberships.editor.kind')}
        options={INTERVALS.map((value) => ({
          value,
          label: t(`memberships.editor.kinds.${value ?? 'pack'}`),
        }))}
        value={interval}
        onChange={selectInterval}
      />
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('memberships.editor.name')} />}
      </FormField>
      <FormField control={control} name="priceCents">
        {(field) => <MoneyField {...field} label={t(`memberships.editor.price.${kind}`)} />}
      </FormField>
      {interval !== null && (
        <SwitchRow
          label={t('memberships.unlimitedBookings')}
          value={isUnlimited}
          onChange={setIsUnlimited}
        />
      )}
      {!isUnlimited && (
        <FormField control={control} name="creditsPerPeriod">
          {(field) => (
            <IntegerField
              {...field}
              label={t(`memberships.editor.credits.${kind}`)}
              hint={t('memberships.editor.creditsHint')}
              // A blank field must fail validation, whereas null would mean unlimited.
              onChange={(creditCount) => field.onChange(creditCount ?? NaN)}
            />
          )}
        </FormField>
      )}
      {interval === null && (
        <FormField control={control} name="validityDays">
          {(field) => (
            <IntegerField
              {...field}
              label={t('memberships.editor.validity')}
              suffix={t('memberships.editor.days')}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="coverage">
        {(field) => <CoverageField {...field} />}
      </FormField>
    </>
  );
}
