import { isAnonymized } from '@/domain/clients/buildClient';
import { Banner } from '@/components/ui/Banner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ClientBookings } from '@/components/bookings/ClientBookings';
import { ClientContactSection } from '@/components/clients/ClientContactSection';
import { ClientMenu } from '@/components/clients/ClientMenu';
import { ClientNotes } from '@/components/clients/ClientNotes';
import { ClientSummary } from '@/components/clients/ClientSummary';
import { useSetArchived } from '@/components/clients/useSetArchived';
import { ClientMemberships } from '@/components/memberships/ClientMemberships';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { useLiveDocument } from '@/hooks/core/useLiveData';

export function ClientDetailScreen({ navigation, route }: ScreenProps<'ClientDetail'>): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const source = useLiveDocument(clientCollection, clientId);
  const setArchived = useSetArchived();

  function renderFooter(client: Client): ReactNode {
    if (client.archived) {
      return <Button label={t('common.restore')} onPress={() => setArchived(client, false)} />;
    }
    return (
      <Button
        label={t('clients.detail.book')}
        onPress={() => navigation.navigate('WalkIn', { clientId })}
      />
    );
  }

  if (source.data && isAnonymized(source.data)) {
    return (
      <Page title={t('clients.detail.title')}>
        <ClientSummary client={source.data} />
        <Banner message={t('clients.detail.anonymized')} />
        <ClientBookings client={source.data} />
      </Page>
    );
  }

  return (
    <Page
      isWide
      title={t('clients.detail.title')}
      actions={source.data ? <ClientMenu client={source.data} /> : null}
      footer={source.data && renderFooter(source.data)}>
      <LoadableView source={source}>
        {(client) => (
          <Columns>
            <>
              <ClientSummary client={client} />
              <ClientMemberships client={client} />
              <ClientContactSection client={client} />
            </>
            <>
              <ClientNotes client={client} />
              <ClientBookings client={client} />
            </>
          </Columns>
        )}
      </LoadableView>
    </Page>
  );
}
