import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/clients/schemas';
import { useLikelyDuplicates } from '@/hooks/clients/useLikelyDuplicates';
import { ClientMatches } from './ClientMatches';
import { ClientRow } from './ClientRow';

interface DuplicatePickerProps {
  client: Client;
  onSelect(duplicate: Client): void;
}

/** Chooses the record to merge into `client`, suggesting likely duplicates first. */
export function DuplicatePicker({ client, onSelect }: DuplicatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const duplicates = useLikelyDuplicates(client, client.id);

  return (
    <View className="gap-3">
      <Text color="muted">{t('clients.merge.choose', { name: client.name })}</Text>
      <SearchField label={t('clients.list.search')} value={searchText} onChange={setSearchText} />
      {searchText === '' && duplicates.length > 0 ? (
        <Section title={t('clients.merge.suggestions')}>
          {duplicates.map((duplicate) => (
            <ClientRow key={duplicate.id} client={duplicate} onPress={() => onSelect(duplicate)} />
          ))}
        </Section>
      ) : (
        <ClientMatches searchText={searchText} excludedClientId={client.id} onSelect={onSelect} />
      )}
    </View>
  );
}
