import { buildClientNotesQuery } from '@/api/clients';
import type { Client, ClientNote } from '@/domain/clients/schemas';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';

export function useClientNotes(client: Client): PagedLoadable<ClientNote> {
  return useLivePagedQuery(buildClientNotesQuery(client));
}
