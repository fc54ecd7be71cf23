import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DuplicatePicker } from '@/components/clients/DuplicatePicker';
import { MergePreview } from '@/components/clients/MergePreview';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { mergeClientsContract } from '@/domain/clients/contracts';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveDocument } from '@/hooks/core/useLiveData';

export function MergeClientsScreen({ route }: ScreenProps<'MergeClients'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { clientId } = route.params;
  const source = useLiveDocument(clientCollection, clientId);
  const merge = useCallable(mergeClientsContract);
  const [duplicate, setDuplicate] = useState<Client | null>(null);

  function clearDuplicate(): void {
    merge.reset();
    setDuplicate(null);
  }

  async function confirmMerge({ id: duplicateId, businessId }: Client): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.merge.confirmTitle'),
      message: t('clients.merge.confirmMessage'),
      confirmLabel: t('clients.merge.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await merge.run({ businessId, clientId, duplicateId });
    if (!outcome.ok) return;
    showToast(t('clients.merge.done'));
    closeScreen();
  }

  const footer = duplicate && (
    <SubmitButton
      action={merge}
      label={t('clients.merge.submit')}
      onPress={() => confirmMerge(duplicate)}
    />
  );

  return (
    <Page title={t('clients.merge.title')} actions={null} footer={footer}>
      <LoadableView source={source}>
        {(client) =>
          duplicate ? (
            <MergePreview
              client={client}
              duplicate={duplicate}
              onChangeDuplicate={clearDuplicate}
            />
          ) : (
            <DuplicatePicker client={client} onSelect={setDuplicate} />
          )
        }
      </LoadableView>
    </Page>
  );
}
