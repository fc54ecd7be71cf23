import InfinityIcon from 'lucide-react-native/icons/infinity';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import type { PlanTerms } from '@/domain/memberships/schemas';

export function PlanIcon({ terms, isMuted }: { terms: PlanTerms; isMuted: boolean }): ReactNode {
  const recurringIcon = terms.creditsPerPeriod === null ? InfinityIcon : Repeat;
  return (
    <IconTile
      icon={terms.interval === null ? Ticket : recurringIcon}
      tone={isMuted ? 'neutral' : 'brand'}
    />
  );
}
