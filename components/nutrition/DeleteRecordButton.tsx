import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import type { Collection } from '@/domain/core/collection';
import type { SyncedRecord } from '@/domain/sync/schemas';
import { useAction } from '@/hooks/core/useAction';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { deleteRecords } from '@/store/records';

interface DeleteRecordButtonProps<T extends SyncedRecord> {
  collection: Collection<T>;
  record: T;
  deletedMessage: string;
  onDeleted(): void;
}

/** Deletes at once, and offers undo in a toast. */
export function DeleteRecordButton<T extends SyncedRecord>({
  collection,
  record,
  deletedMessage,
  onDeleted,
}: DeleteRecordButtonProps<T>): ReactNode {
  const { t } = useTranslation();
  const deletion = useAction(() => deleteRecords(collection, [record.id]));
  const restoration = useSaveRecord(collection);

  async function restoreRecord(): Promise<void> {
    const outcome = await restoration.run(record);
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  async function deleteRecord(): Promise<void> {
    const outcome = await deletion.run();
    if (!outcome.ok) return showErrorToast(outcome.error);
    onDeleted();
    showToast(deletedMessage, { label: t('common.undo'), onPress: restoreRecord });
  }

  return <Button variant="plain" size="small" label={t('common.delete')} onPress={deleteRecord} />;
}
