import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonHeader } from '@/components/ui/PersonHeader';
import { Pill } from '@/components/ui/Pill';
import { StatCard } from '@/components/ui/StatCard';
import type { Client } from '@/domain/clients/schemas';
import { countDaysUntil, toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { ClientPills } from './ClientPills';

function LastVisitCard({ lastVisitAt }: Pick<Client, 'lastVisitAt'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timeZone } = useClub().business;
  const today = useToday(timeZone);
  const label = t('clients.detail.lastVisit');
  if (lastVisitAt === null) {
    return <StatCard label={label} value="–" caption={t('clients.list.noVisits')} />;
  }

  const date = toLocalDate(lastVisitAt, timeZone);
  const count = countDaysUntil(date, today);
  return (
    <StatCard
      label={label}
      value={formatDate(date, 'dayMonth')}
      caption={count > 0 ? t('clients.detail.daysAgo', { count }) : t('common.today')}
    />
  );
}

/** Who the client is, and how often they come. */
export function ClientSummary({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const createdOn = toLocalDate(client.createdAt, useClub().business.timeZone);

  return (
    <>
      <PersonHeader
        name={client.name || t('common.deletedUser')}
        subtitle={t('clients.detail.since', { date: formatDate(createdOn) })}>
        <ClientPills client={client} />
        {client.tags.map((tag) => (
          <Pill key={tag} icon={Tag} label={tag} />
        ))}
      </PersonHeader>
      <View className="flex-row gap-3">
        <StatCard
          label={t('clients.detail.visits')}
          value={formatNumber(client.visitCount)}
          caption={t('clients.detail.noShows', { count: client.noShowCount })}
        />
        <LastVisitCard lastVisitAt={client.lastVisitAt} />
      </View>
    </>
  );
}
