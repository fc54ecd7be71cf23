import { callFunction } from '@/api/core/callable';
import { exportClientsContract } from '@/domain/clients/contracts';
import type { ClientFilter } from '@/domain/clients/segments';
import { useProfile } from '@/hooks/auth/useAccount';
import { useClub } from '@/hooks/business/useClub';
import { useAction, type Action } from '@/hooks/core/useAction';
import { shareCsv } from '@/utility/shareCsv';

export function useClientExport(): Action<ClientFilter, void> {
  const businessId = useClub().business.id;
  const { locale } = useProfile();
  return useAction(async (filter: ClientFilter) => {
    const file = await callFunction(exportClientsContract, { businessId, filter, locale });
    await shareCsv(file.fileName, file.csv);
  });
}
