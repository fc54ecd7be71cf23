import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import type { Client } from '@/domain/clients/schemas';
import { ClientRow } from './ClientRow';

interface DuplicateWarningProps {
  duplicates: Client[];
  onSelect(client: Client): void;
}

export function DuplicateWarning({ duplicates, onSelect }: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  if (duplicates.length === 0) return null;
  return (
    <View className="gap-3">
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('clients.form.duplicateWarning', { count: duplicates.length })}
      />
      {duplicates.map((client) => (
        <ClientRow key={client.id} client={client} onPress={() => onSelect(client)} />
      ))}
    </View>
  );
}
