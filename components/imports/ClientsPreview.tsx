import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { LoadableView } from '@/components/ui/LoadableView';
import { CLIENT_FIELDS, inferClientColumns } from '@/domain/imports/clients/columns';
import {
  findPlanId,
  hasExpired,
  listPlanNames,
  type PlanChoices,
} from '@/domain/imports/clients/matching';
import { readClients } from '@/domain/imports/clients/readClients';
import type { ClientImportCounts } from '@/domain/imports/contracts';
import type { Table } from '@/domain/imports/table';
import { useClub } from '@/hooks/business/useClub';
import { useToday } from '@/hooks/core/useNow';
import { useClientImport } from '@/hooks/imports/useClientImport';
import { useTableReader } from '@/hooks/imports/useTableReader';
import { usePlans } from '@/hooks/memberships/usePlans';
import { ClientSample } from './ClientSample';
import { PlanChoiceFields } from './PlanChoiceFields';
import { PreviewPage, type PreviewProps } from './PreviewPage';
import { TableReview } from './TableReview';

export function ClientsPreview({
  fileName,
  content,
  onImported,
  onCancel,
}: PreviewProps<Table, ClientImportCounts>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const today = useToday(business.timeZone);
  const plans = usePlans(business.id);
  const clientImport = useClientImport(business.id);
  const table = useTableReader(content, inferClientColumns, readClients);
  const [planChoices, setPlanChoices] = useState<PlanChoices>(new Map());

  const hasNameColumn = table.columns.name !== undefined;
  const clients = useMemo(() => table.result.data?.records ?? [], [table.result.data]);
  const planNames = useMemo(() => listPlanNames(clients, today), [clients, today]);
  const expiredCount = clients.filter((client) => hasExpired(client, today)).length;

  function getPlanId(planName: string | null): string | null | undefined {
    return planName === null ? null : findPlanId(planName, plans.data ?? [], planChoices);
  }

  async function importClients(): Promise<void> {
    const outcome = await clientImport.run(
      clients.map((client) => ({ ...client, planId: getPlanId(client.planName) ?? null }))
    );
    if (outcome.ok) onImported(outcome.data);
  }

  const isAnswered =
    hasNameColumn && table.isFinal && planNames.every((name) => getPlanId(name) !== undefined);
  const emptyMessage = clients.length === 0 ? t('imports.preview.nothingNew') : null;
  return (
    <PreviewPage
      importState={clientImport}
      importLabel={t('imports.clients.import', { count: clients.length })}
      blockingMessage={isAnswered ? emptyMessage : t('imports.preview.answerFirst')}
      onImport={importClients}
      onCancel={onCancel}>
      <TableReview
        table={table}
        fields={CLIENT_FIELDS.map((value) => ({
          value,
          label: t(`imports.clients.fields.${value}`),
        }))}
        missingColumnMessage={hasNameColumn ? null : t('imports.clients.nameColumnMissing')}
        summary={
          <HeroCard
            label={fileName}
            figure={t('imports.clients.clientCount', { count: clients.length })}
            caption={t('imports.clients.skipsKnown')}
          />
        }>
        {expiredCount > 0 && (
          <Banner tone="warning" message={t('imports.clients.expired', { count: expiredCount })} />
        )}
        <LoadableView source={plans}>
          {(clubPlans) => (
            <PlanChoiceFields
              planNames={planNames}
              plans={clubPlans}
              choices={planChoices}
              onChange={setPlanChoices}
            />
          )}
        </LoadableView>
        <ClientSample clients={clients} />
      </TableReview>
    </PreviewPage>
  );
}
