import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ContactFields } from '@/components/clients/ContactFields';
import { DuplicateWarning } from '@/components/clients/DuplicateWarning';
import { TagsField } from '@/components/clients/TagsField';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { useClientForm } from '@/hooks/clients/useClientForm';
import { useLiveDocument } from '@/hooks/core/useLiveData';

interface ClientEditorProps extends Pick<ScreenProps<'ClientEditor'>, 'navigation'> {
  title: string;
  client?: Client;
}

function ClientEditor({ title, client, navigation }: ClientEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useClientForm(client ?? {}, handleSaved);
  const { allowExit } = useDiscardGuard(form.isDirty);

  function handleSaved({ id }: Client): void {
    allowExit();
    if (!navigation.isFocused()) return;
    if (client) navigation.goBack();
    else navigation.replace('ClientDetail', { clientId: id });
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        label={t(form.duplicates.length > 0 ? 'clients.form.saveAnyway' : 'common.save')}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page title={title} actions={null} footer={footer}>
      <ContactFields control={form.control} />
      <DuplicateWarning
        duplicates={form.duplicates}
        onSelect={({ id }) => navigation.push('ClientDetail', { clientId: id })}
      />
      <FormField control={form.control} name="tags">
        {(field) => <TagsField {...field} />}
      </FormField>
    </Page>
  );
}

export function ClientEditorScreen({ navigation, route }: ScreenProps<'ClientEditor'>): ReactNode {
  const { t } = useTranslation();
  const clientId = route.params?.clientId ?? null;
  const source = useLiveDocument(clientCollection, clientId);
  const title = t(clientId ? 'clients.form.editTitle' : 'clients.form.newTitle');

  if (clientId === null) return <ClientEditor title={title} navigation={navigation} />;
  return (
    <LoadablePage title={title} source={source}>
      {(client) => <ClientEditor title={title} client={client} navigation={navigation} />}
    </LoadablePage>
  );
}
