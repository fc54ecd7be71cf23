import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/clients/schemas';
import { useClients } from '@/hooks/clients/useClients';
import { mapLoadable } from '@/hooks/core/loadable';
import { ClientRow } from './ClientRow';

const PAGE_SIZE = 8;
/** Before anything is typed, a full page would push the rest of the form off the screen. */
const BLANK_SEARCH_PAGE_SIZE = 3;

interface ClientMatchesProps {
  searchText: string;
  excludedClientId?: string;
  onSelect(client: Client): void;
}

/** The first few search results, for use inside a scrolling page. */
export function ClientMatches({
  searchText,
  excludedClientId,
  onSelect,
}: ClientMatchesProps): ReactNode {
  const { t } = useTranslation();
  const pageSize = searchText.trim() ? PAGE_SIZE : BLANK_SEARCH_PAGE_SIZE;
  const clients = useClients({ segment: 'all', tag: null }, searchText, pageSize);
  const choices = mapLoadable(clients, (data) => data.filter(({ id }) => id !== excludedClientId));

  return (
    <LoadableView source={choices}>
      {(matches) => (
        <>
          {matches.map((client) => (
            <ClientRow key={client.id} client={client} onPress={() => onSelect(client)} />
          ))}
          {matches.length === 0 && (
            <Text color="muted" className="py-6 text-center">
              {t('clients.list.noMatchTitle')}
            </Text>
          )}
          {clients.hasMore && (
            <Button variant="plain" label={t('clients.showMore')} onPress={clients.loadMore} />
          )}
        </>
      )}
    </LoadableView>
  );
}
