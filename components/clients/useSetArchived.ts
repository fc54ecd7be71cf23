import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { setClientArchivedContract } from '@/domain/clients/contracts';
import type { Client } from '@/domain/clients/schemas';
import { useCallable } from '@/hooks/core/useAction';

/** Archives or restores a client and shows the outcome. It resolves to null after a refusal. */
export function useSetArchived(): (client: Client, archived: boolean) => Promise<Client | null> {
  const { t } = useTranslation();
  const action = useCallable(setClientArchivedContract);

  return async ({ id: clientId, businessId, name }, archived) => {
    const outcome = await action.run({ businessId, clientId, archived });
    if (!outcome.ok) {
      showErrorToast(outcome.error);
      return null;
    }
    showToast(t(archived ? 'clients.archive.archived' : 'clients.archive.restored', { name }));
    return outcome.data;
  };
}
