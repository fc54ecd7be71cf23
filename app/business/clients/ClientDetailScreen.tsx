import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { ClientContactSection } from '@/components/clients/ClientContactSection';
import { ClientMenu } from '@/components/clients/ClientMenu';
import { ClientNotes } from '@/components/clients/ClientNotes';
import { ClientSummary } from '@/components/clients/ClientSummary';
import { useSetArchived } from '@/components/clients/useSetArchived';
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
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant="secondary"
          icon={Ticket}
          label={t('clients.detail.sell')}
          onPress={() => navigation.navigate('SellPlan', { clientId })}
        />
        <Button
          className="flex-1"
          icon={CalendarPlus}
          label={t('clients.detail.book')}
          onPress={() => navigation.navigate('WalkIn', { clientId })}
        />
      </View>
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
              <ClientContactSection client={client} />
            </>
            <>
              <ClientNotes client={client} />
            </>
          </Columns>
        )}
      </LoadableView>
    </Page>
  );
}
