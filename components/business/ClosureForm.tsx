import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormField } from '@/components/ui/FormField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { closureSchema, setClosedDatesContract } from '@/domain/business/contracts';
import type { DateRange } from '@/domain/core/time';
import { useCallable } from '@/hooks/core/useAction';
import { useZodForm } from '@/hooks/core/useZodForm';

interface ClosureFormProps {
  businessId: string;
  today: string;
  onSaved(): void;
}

export function ClosureForm({ businessId, today, onSaved }: ClosureFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useZodForm(closureSchema, { from: today, to: today });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const closing = useCallable(setClosedDatesContract);

  function changeFirstDate(date: string): void {
    setValue('from', date);
    if (to === from || to < date) setValue('to', date);
  }

  async function saveClosure(range: DateRange): Promise<void> {
    const outcome = await closing.run({ businessId, range, isClosed: true });
    if (outcome.ok) onSaved();
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('business.closures.from')}
        minimumDate={today}
        value={from}
        onChange={changeFirstDate}
      />
      <FormField control={control} name="to">
        {(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label={t('business.closures.to')}
            minimumDate={from}
          />
        )}
      </FormField>
      <SubmitButton action={closing} label={t('common.save')} onPress={handleSubmit(saveClosure)} />
    </>
  );
}
