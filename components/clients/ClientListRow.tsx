import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWideWindow } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/clients/schemas';
import { toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import { ClientRow } from './ClientRow';

interface ClientListRowProps {
  client: Client;
  /** A search result shows the contact details, which tell namesakes apart. */
  isSearchResult: boolean;
}

/** A row of the Clients tab. A wide window has room for the phone number and visits as columns. */
export function ClientListRow({ client, isSearchResult }: ClientListRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { timeZone } = useClub().business;
  const isWideWindow = useIsWideWindow();
  const lastVisitText =
    client.lastVisitAt === null
      ? t('clients.list.noVisits')
      : t('clients.list.lastVisit', {
          date: formatDate(toLocalDate(client.lastVisitAt, timeZone)),
        });

  const columns = (
    <View className="flex-row gap-4">
      <Text variant="label" className="w-36">
        {client.phone}
      </Text>
      <Text variant="label" color="muted" className="w-48">
        {lastVisitText}
      </Text>
    </View>
  );

  return (
    <ClientRow
      client={client}
      subtitle={isWideWindow || isSearchResult ? undefined : lastVisitText}
      trailing={isWideWindow ? columns : undefined}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    />
  );
}
