import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/clients/schemas';
import type { Membership } from '@/domain/memberships/schemas';
import { useClientMemberships } from '@/hooks/memberships/useMemberships';
import { MembershipRow } from './MembershipRow';

function MembershipList({ memberships }: { memberships: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const [showsEnded, setShowsEnded] = useState(false);
  const [ended, live] = partition(memberships, ({ status }) => status === 'cancelled');

  return (
    <>
      {live.length === 0 && (
        <Text variant="label" color="muted">
          {t('memberships.client.none')}
        </Text>
      )}
      {(showsEnded ? [...live, ...ended] : live).map((membership) => (
        <MembershipRow key={membership.id} membership={membership} />
      ))}
      {!showsEnded && ended.length > 0 && (
        <Button
          size="small"
          variant="plain"
          label={t('memberships.client.showEnded', { count: ended.length })}
          onPress={() => setShowsEnded(true)}
        />
      )}
    </>
  );
}

/** The section of a client's detail that lists their memberships and sells a plan. */
export function ClientMemberships({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberships = useClientMemberships(client);
  const sellLink = {
    label: t('memberships.sell.title'),
    onPress: () => navigation.navigate('SellPlan', { clientId: client.id }),
  };

  return (
    <Section title={t('memberships.client.title')} link={client.archived ? undefined : sellLink}>
      <LoadableView source={memberships}>
        {(data) => <MembershipList memberships={data} />}
      </LoadableView>
    </Section>
  );
}
