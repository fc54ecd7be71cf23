import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import type { Collection } from '@/domain/core/collection';
import type { SyncedRecord } from '@/domain/sync/schemas';
import { useAction } from '@/hooks/core/useAction';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { deleteRecords } from '@/store/records';

/** Returns a function that deletes a record, shows the outcome, and resolves to whether it succeeded. */
export function useDeleteWithUndo<T extends SyncedRecord>(
  collection: Collection<T>,
  deletedMessage: string
): (record: T) => Promise<boolean> {
  const { t } = useTranslation();
  const deletion = useAction((record: T) => deleteRecords(collection, [record.id]));
  const restoration = useSaveRecord(collection);

  async function restoreRecord(record: T): Promise<void> {
    const outcome = await restoration.run(record);
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return async (record) => {
    const outcome = await deletion.run(record);
    const undoAction = { label: t('common.undo'), onPress: () => restoreRecord(record) };
    if (outcome.ok) showToast(deletedMessage, undoAction);
    else showErrorToast(outcome.error);
    return outcome.ok;
  };
}
