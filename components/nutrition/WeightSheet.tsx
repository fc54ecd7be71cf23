import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { WeightField } from '@/components/ui/WeightField';
import { weightFormSchema } from '@/domain/nutrition/forms';
import { weightEntryCollection, type WeightEntry } from '@/domain/nutrition/schemas';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { DeleteRecordButton } from './DeleteRecordButton';

interface WeightSheetProps {
  /** Null for a new entry. */
  entry: WeightEntry | null;
  onClose(): void;
}

export function WeightSheet({ entry, onClose }: WeightSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormatter();
  const { userId } = useIdentity();
  const today = useToday();
  const entries = useRecords(weightEntryCollection);
  const form = useZodForm(weightFormSchema, entry ?? { date: today });
  const saveEntry = useSaveRecord(weightEntryCollection);

  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await saveEntry.run(buildWeightEntry(userId, values));
    if (outcome.ok) onClose();
  });

  function getReplacementHint(date: string): string | undefined {
    const replacedEntry = entries.find((candidate) => candidate.date === date);
    return (
      replacedEntry && t('nutrition.weight.replaces', { weight: formatWeight(replacedEntry.kg) })
    );
  }

  return (
    <Sheet
      isOpen
      title={entry ? formatDate(entry.date) : t('nutrition.weight.log')}
      onClose={onClose}>
      <FormField control={form.control} name="kg">
        {(field) => <WeightField {...field} label={t('nutrition.weight.title')} />}
      </FormField>
      {!entry && (
        <FormField control={form.control} name="date">
          {(field) => (
            <DateTimeField
              {...field}
              mode="date"
              label={t('nutrition.weight.date')}
              hint={getReplacementHint(field.value)}
              maximumDate={today}
            />
          )}
        </FormField>
      )}
      <SubmitButton action={saveEntry} label={t('common.save')} onPress={submitForm} />
      {entry && (
        <DeleteRecordButton
          collection={weightEntryCollection}
          record={entry}
          deletedMessage={t('nutrition.weight.deleted')}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
