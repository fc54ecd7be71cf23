import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Client } from '@/domain/clients/schemas';
import { toPartialContact } from '@/domain/clients/search';
import { useClientForm } from '@/hooks/clients/useClientForm';
import { ContactFields } from './ContactFields';
import { DuplicateWarning } from './DuplicateWarning';

interface QuickClientFormProps {
  searchText: string;
  /** Receives the new client, or the likely duplicate that was chosen instead. */
  onSelect(client: Client): void;
}

export function QuickClientForm({ searchText, onSelect }: QuickClientFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useClientForm(toPartialContact(searchText), onSelect);
  return (
    <>
      <ContactFields control={form.control} />
      <DuplicateWarning duplicates={form.duplicates} onSelect={onSelect} />
      <ErrorBanner error={form.error} />
      <Button
        label={t(form.duplicates.length > 0 ? 'clients.form.saveAnyway' : 'common.save')}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}
