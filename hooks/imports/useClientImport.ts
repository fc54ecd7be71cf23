import { callFunction } from '@/api/core/callable';
import {
  CLIENT_BATCH_SIZE,
  importClientsContract,
  type ClientImportCounts,
  type ClientRow,
} from '@/domain/imports/contracts';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useBatchProgress } from './useBatchProgress';

export function useClientImport(
  businessId: string
): Action<ClientRow[], ClientImportCounts> & { progress: number } {
  const { progress, processBatches } = useBatchProgress();
  const action = useAction(async (allRows: ClientRow[]) => {
    const totals = { addedCount: 0, knownCount: 0, membershipCount: 0 };
    await processBatches(allRows, CLIENT_BATCH_SIZE, async (rows) => {
      const counts = await callFunction(importClientsContract, { businessId, rows });
      totals.addedCount += counts.addedCount;
      totals.knownCount += counts.knownCount;
      totals.membershipCount += counts.membershipCount;
    });
    return totals;
  });
  return { ...action, progress };
}
