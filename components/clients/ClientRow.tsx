import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import type { Client } from '@/domain/clients/schemas';
import { ClientPills } from './ClientPills';

interface ClientRowProps {
  client: Client;
  /** Defaults to the client's email address or phone number. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ClientRow({ client, subtitle, ...rowProps }: ClientRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      title={client.name}
      subtitle={subtitle ?? client.email ?? client.phone}
      leading={<Avatar name={client.name} />}>
      <ClientPills client={client} />
    </Row>
  );
}
