import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/components/ui/theme';
import type { Client } from '@/domain/clients/schemas';
import { getClientStatus, type ClientStatus } from '@/domain/clients/segments';
import { useSegmentBounds } from '@/hooks/clients/useSegmentBounds';

const STATUS_TONES: Record<ClientStatus, Tone> = {
  archived: 'neutral',
  overdue: 'brand',
  expiring: 'warning',
  notSeen: 'warning',
  new: 'brand',
};

/** The client's plan, and their most urgent status if they have one. */
export function ClientPills({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const status = getClientStatus(client, useSegmentBounds());
  return (
    <>
      <Pill
        label={client.planName ?? t('clients.segments.noPlan')}
        tone={client.planStatus === 'active' ? 'success' : 'neutral'}
      />
      {status && <Pill label={t(`clients.statuses.${status}`)} tone={STATUS_TONES[status]} />}
    </>
  );
}
