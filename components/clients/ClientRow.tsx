import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import type { Client } from '@/domain/clients/schemas';
import { ClientPills } from './ClientPills';

interface ClientRowProps {
  client: Client;
  /** Defaults to the client's email address or phone number. */
  subtitle?: string;
  /** Details at the right, which replace the pills below the name. */
  columns?: ReactNode;
  onPress?: () => void;
}

export function ClientRow({ client, subtitle, columns, onPress }: ClientRowProps): ReactNode {
  const { t } = useTranslation();
  const name = client.name || t('common.deletedUser');
  return (
    <Row
      title={name}
      subtitle={subtitle ?? client.email ?? client.phone}
      subtitleLineCount={1}
      leading={<Avatar name={name} />}
      trailing={columns}
      onPress={onPress}>
      {!columns && <ClientPills client={client} />}
    </Row>
  );
}
