import type { Collection } from '@/domain/core/collection';
import type { RecordDraft, SyncedRecord } from '@/domain/sync/schemas';
import { useAction, type Action } from '@/hooks/core/useAction';
import { saveRecords } from '@/store/records';

export function useSaveRecord<T extends SyncedRecord>(
  collection: Collection<T>
): Action<RecordDraft<T>, void> {
  return useAction((draft) => saveRecords(collection, [draft]));
}
