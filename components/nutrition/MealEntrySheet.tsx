import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import type { PortionValues } from '@/domain/nutrition/forms';
import { mealEntryCollection, type MealEntry } from '@/domain/nutrition/schemas';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { DeleteRecordButton } from './DeleteRecordButton';
import { PortionForm } from './PortionForm';

interface MealEntrySheetProps {
  entry: MealEntry;
  onClose(): void;
}

export function MealEntrySheet({ entry, onClose }: MealEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const saveEntry = useSaveRecord(mealEntryCollection);

  async function savePortion(portion: PortionValues): Promise<void> {
    const outcome = await saveEntry.run({ ...entry, ...portion });
    if (outcome.ok) onClose();
  }

  return (
    <Sheet isOpen title={entry.foodName} onClose={onClose}>
      <PortionForm
        food={entry}
        initialValues={{ grams: entry.grams, slot: entry.slot }}
        submitLabel={t('common.save')}
        error={saveEntry.error}
        onSubmit={savePortion}
      />
      <DeleteRecordButton
        collection={mealEntryCollection}
        record={entry}
        deletedMessage={t('nutrition.portion.deleted')}
        onDeleted={onClose}
      />
    </Sheet>
  );
}
