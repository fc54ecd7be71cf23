import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ImportedClient } from '@/domain/imports/contracts';
import { useFormatter } from '@/hooks/core/useFormatter';

const SAMPLE_SIZE = 3;

/** Shows the first clients as they were read, so that a wrong column is noticed before importing. */
export function ClientSample({ clients }: { clients: ImportedClient[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (clients.length === 0) return null;

  return (
    <Section title={t('imports.clients.sample')}>
      {clients
        .slice(0, SAMPLE_SIZE)
        .map(({ name, email, phone, planName, creditsLeft, expiryDate }, index) => (
          <Row
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={compact([email, phone]).join('\n')}>
            {planName !== null && (
              <>
                {planName !== '' && <Pill label={planName} tone="success" />}
                {creditsLeft !== null && (
                  <Pill label={t('imports.clients.creditCount', { count: creditsLeft })} />
                )}
                {expiryDate !== null && (
                  <Pill label={t('imports.clients.validUntil', { date: formatDate(expiryDate) })} />
                )}
              </>
            )}
          </Row>
        ))}
    </Section>
  );
}
