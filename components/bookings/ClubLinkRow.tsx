import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';

interface ClubLinkRowProps {
  businessId: string;
  name: string;
  address?: string;
}

/** Opens the club's page, or returns to it if it is already in the stack. */
export function ClubLinkRow({ businessId, name, address }: ClubLinkRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={name}
      subtitle={address}
      leading={<IconTile icon={Store} />}
      onPress={() => navigation.navigate('BusinessPage', { businessId }, { pop: true })}
    />
  );
}
