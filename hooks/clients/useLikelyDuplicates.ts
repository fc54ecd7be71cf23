import { buildDuplicatesQuery } from '@/api/clients';
import type { Client, ClientContact } from '@/domain/clients/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { usePagedQuery } from '@/hooks/core/useFetchedData';

/** Returns the clients, other than `clientId`, with the name, email or phone of `contact`. */
export function useLikelyDuplicates(contact: ClientContact, clientId: string | null): Client[] {
  const { business } = useClub();
  const name = useDebouncedValue(contact.name);
  const email = useDebouncedValue(contact.email);
  const phone = useDebouncedValue(contact.phone);
  const clients = usePagedQuery(buildDuplicatesQuery(business.id, { name, email, phone }));
  return clients.data?.filter((client) => client.id !== clientId) ?? [];
}
