import { unionBy } from 'es-toolkit/array';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { GroupRow } from '@/components/community/GroupRow';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { useGroupSearch, useJoinedGroups } from '@/hooks/community/useGroups';
import { combineLoadables, mapLoadable } from '@/hooks/core/loadable';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const matches = useGroupSearch(debouncedText);
  const joinedGroups = useJoinedGroups();
  const joinedGroupsFirst = mapLoadable(combineLoadables({ joinedGroups, matches }), (data) =>
    unionBy(data.joinedGroups, data.matches, (group) => group.id)
  );
  const isSearching = debouncedText !== '';

  return (
    <Page
      title={t('community.groups.title')}
      layout="fill"
      toolbar={
        <SearchField
          label={t('community.groups.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      footer={
        <Button
          label={t('community.groups.new')}
          onPress={() => navigation.navigate('GroupCreator')}
        />
      }>
      <List
        source={isSearching ? matches : { ...matches, ...joinedGroupsFirst }}
        renderItem={(group) => <GroupRow group={group} />}
        empty={{
          icon: Users,
          title: t(isSearching ? 'community.groups.noMatchTitle' : 'community.groups.emptyTitle'),
          message: t('community.groups.emptyMessage'),
        }}
      />
    </Page>
  );
}
