import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/clients/schemas';
import type { Segment } from '@/domain/clients/segments';
import { toLastDate, toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { ClientPills } from './ClientPills';
import { ClientRow } from './ClientRow';

interface ClientListRowProps {
  client: Client;
  /** Null for a search result, which shows the contact details that distinguish equal names. */
  segment: Segment | null;
}

/** Describes the date that matters in `segment`: the plan's last day, or else the last visit. */
function useKeyDateText({ client, segment }: ClientListRowProps): string {
  const { t } = useTranslation();
  const { timeZone } = useClub().business;
  if (segment === 'expiring' && client.planExpiresAt !== null) {
    return t('clients.list.validThrough', { date: toLastDate(client.planExpiresAt, timeZone) });
  }
  if (client.lastVisitAt === null) return t('clients.list.noVisits');
  return t('clients.list.lastVisit', { date: toLocalDate(client.lastVisitAt, timeZone) });
}

/** A row of the Clients tab. On a wide window its details are columns. */
export function ClientListRow({ client, segment }: ClientListRowProps): ReactNode {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const dateText = useKeyDateText({ client, segment });
  const openClient = (): void => navigation.navigate('ClientDetail', { clientId: client.id });

  if (!isWideWindow) {
    return (
      <ClientRow client={client} subtitle={segment ? dateText : undefined} onPress={openClient} />
    );
  }

  const columns = (
    <View className="w-3/5 flex-row items-center gap-4">
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        <ClientPills client={client} />
      </View>
      <Text variant="label" className="w-32">
        {client.phone}
      </Text>
      <Text variant="label" color="muted" className="w-[30%]">
        {dateText}
      </Text>
    </View>
  );
  return (
    <ClientRow
      client={client}
      subtitle={client.email ?? ''}
      columns={columns}
      onPress={openClient}
    />
  );
}
