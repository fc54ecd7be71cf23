import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/community/PersonRow';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useFolloweeIds, usePeopleSearch } from '@/hooks/community/useFollows';
import { mapLoadable } from '@/hooks/core/loadable';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const matches = usePeopleSearch(debouncedText);
  const followees = mapLoadable(useFolloweeIds(), (ids) => ids.map((id) => ({ id })));
  const followeeCount = followees.data?.length ?? 0;
  const isSearching = debouncedText !== '';
  const emptyState = isSearching ? 'noMatch' : 'empty';

  return (
    <Page
      title={t('community.people.title')}
      layout="fill"
      toolbar={
        <SearchField
          label={t('community.people.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }>
      <List<{ id: string }>
        source={isSearching ? matches : followees}
        header={
          !isSearching &&
          followeeCount > 0 && (
            <Text variant="label" color="muted">
              {t('community.people.followeeCount', { count: followeeCount })}
            </Text>
          )
        }
        renderItem={({ id }) => <PersonRow key={id} userId={id} />}
        empty={{
          icon: UserSearch,
          title: t(`community.people.${emptyState}Title`),
          message: t(`community.people.${emptyState}Message`),
        }}
      />
    </Page>
  );
}
