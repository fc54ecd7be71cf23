import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type CompositeScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps, TabParams } from '@/app/navigation/params';
import { ClientListActions } from '@/components/clients/ClientListActions';
import { ClientListRow } from '@/components/clients/ClientListRow';
import { SegmentChips } from '@/components/clients/SegmentChips';
import { TagFilter } from '@/components/clients/TagFilter';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { clientCollection } from '@/domain/clients/schemas';
import { SEGMENTS, type ClientFilter } from '@/domain/clients/segments';
import { useClientCount, useClients } from '@/hooks/clients/useClients';
import { useRefetchOnFocus } from '@/hooks/core/useRefetchOnFocus';

const PAGE_SIZE = 30;

type TabProps = CompositeScreenProps<
  BottomTabScreenProps<TabParams, 'Clients'>,
  ScreenProps<'Tabs'>
>;

function useEmptyState({ segment, tag }: ClientFilter, isSearching: boolean): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isSearching || tag !== null) {
    const message = t(isSearching ? 'clients.list.noMatchMessage' : 'clients.list.noTagMessage');
    return { icon: SearchX, title: t('clients.list.noMatchTitle'), message };
  }
  const message = t(`clients.emptySegments.${segment}`);
  if (segment !== 'all') return { icon: Users, title: t('clients.list.emptySegment'), message };
  return {
    icon: Users,
    title: t('clients.list.emptyTitle'),
    message,
    action: {
      label: t('clients.list.import'),
      onPress: () => navigation.navigate('ImportClients'),
    },
  };
}

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps['navigation']>();
  const { params } = useRoute<TabProps['route']>();
  const segment = SEGMENTS.find((name) => name === params?.segment) ?? 'all';
  const filter = { segment, tag: params?.tag ?? null };

  // Navigating to a segment replaces `params`, which ends the search that was typed before.
  const [search, setSearch] = useState({ text: '', params });
  const searchText = search.params === params ? search.text : '';
  const isSearching = searchText.trim() !== '';
  const clients = useClients(filter, searchText, PAGE_SIZE);
  const count = useClientCount(filter);
  const emptyState = useEmptyState(filter, isSearching);
  useRefetchOnFocus(clientCollection);

  const toolbar = (
    <>
      <SearchField
        label={t('clients.list.search')}
        value={searchText}
        onChange={(text) => setSearch({ text, params })}
      />
      {!isSearching && (
        <SegmentChips
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      )}
    </>
  );

  const summary = (
    <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="labelStrong" color="muted">
        {count ? t('clients.list.count', { count }) : null}
      </Text>
      <TagFilter
        value={filter.tag}
        onChange={(tag) => navigation.setParams({ tag: tag ?? undefined })}
      />
    </View>
  );

  return (
    <Page
      isWide
      layout="fill"
      title={t('common.tabs.Clients')}
      actions={<ClientListActions filter={filter} />}
      toolbar={toolbar}>
      <List
        key={`${segment}/${isSearching}`}
        source={clients}
        header={isSearching ? null : summary}
        empty={emptyState}
        renderItem={(client) => (
          <ClientListRow client={client} segment={isSearching ? null : segment} />
        )}
      />
    </Page>
  );
}
