import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '@/components/sync/useDeleteWithUndo';
import { Button } from '@/components/ui/Button';
import type { Collection } from '@/domain/core/collection';
import type { SyncedRecord } from '@/domain/sync/schemas';

interface DeleteRecordButtonProps<T extends SyncedRecord> {
  collection: Collection<T>;
  record: T;
  deletedMessage: string;
  onDeleted(): void;
}

export function DeleteRecordButton<T extends SyncedRecord>({
  collection,
  record,
  deletedMessage,
  onDeleted,
}: DeleteRecordButtonProps<T>): ReactNode {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo(collection, deletedMessage);

  async function deleteRecord(): Promise<void> {
    if (await deleteWithUndo(record)) onDeleted();
  }

  return <Button variant="plain" size="small" label={t('common.delete')} onPress={deleteRecord} />;
}
