import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Client } from '@/domain/clients/schemas';
import { ClientMatches } from './ClientMatches';
import { QuickClientForm } from './QuickClientForm';
import { useSetArchived } from './useSetArchived';

/** Finds or adds a client, inside a scrolling page. Choosing an archived client restores it. */
export function ClientPicker({ onSelect }: { onSelect(client: Client): void }): ReactNode {
  const { t } = useTranslation();
  const setArchived = useSetArchived();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  async function selectClient(client: Client): Promise<void> {
    setIsAdding(false);
    const activeClient = client.archived ? await setArchived(client, false) : client;
    if (activeClient) onSelect(activeClient);
  }

  return (
    <View className="gap-3">
      <SearchField label={t('clients.list.search')} value={searchText} onChange={setSearchText} />
      <Button
        variant="tinted"
        size="small"
        icon={UserPlus}
        label={t('clients.list.add')}
        onPress={() => setIsAdding(true)}
      />
      <ClientMatches searchText={searchText} onSelect={selectClient} />
      <Sheet
        isOpen={isAdding}
        title={t('clients.form.newTitle')}
        onClose={() => setIsAdding(false)}>
        <QuickClientForm searchText={searchText} onSelect={selectClient} />
      </Sheet>
    </View>
  );
}
