import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { Section } from '@/components/ui/Section';
import { combineClients } from '@/domain/clients/merge';
import type { Client } from '@/domain/clients/schemas';
import { ClientRow } from './ClientRow';

const EMPTY_VALUE = '–';

interface MergePreviewProps {
  client: Client;
  duplicate: Client;
  onChangeDuplicate(): void;
}

export function MergePreview({
  client,
  duplicate,
  onChangeDuplicate,
}: MergePreviewProps): ReactNode {
  const { t } = useTranslation();
  const merged = combineClients(client, duplicate);

  return (
    <>
      <Section
        title={t('clients.merge.removed')}
        link={{ label: t('clients.merge.change'), onPress: onChangeDuplicate }}>
        <ClientRow client={duplicate} />
      </Section>
      <Section title={t('clients.merge.result')}>
        <Card>
          <DividedList>
            <DetailRow label={t('clients.columns.name')} value={merged.name} />
            <DetailRow label={t('clients.columns.email')} value={merged.email ?? EMPTY_VALUE} />
            <DetailRow label={t('clients.columns.phone')} value={merged.phone ?? EMPTY_VALUE} />
            <DetailRow
              label={t('clients.columns.tags')}
              value={merged.tags.join(', ') || EMPTY_VALUE}
            />
            <DetailRow label={t('clients.columns.visits')} value={String(merged.visitCount)} />
          </DividedList>
        </Card>
      </Section>
      <Banner message={t('clients.merge.explanation')} />
    </>
  );
}
