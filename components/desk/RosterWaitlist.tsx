import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { WaitlistEntry } from '@/domain/bookings/schemas';

export function RosterWaitlist({ entries }: { entries: WaitlistEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={t('desk.roster.waitlist')}>
      {entries.map(({ id, clientName, position, status, expiresAt, timeZone }) => (
        <Row
          key={id}
          leading={<Avatar name={clientName} />}
          title={clientName}
          subtitle={
            status === 'offered' ? t('desk.roster.offeredUntil', { expiresAt, timeZone }) : null
          }
          trailing={<Pill label={t('desk.roster.position', { position })} />}
        />
      ))}
    </Section>
  );
}
