import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { Tone } from '@/components/ui/theme';
import type { Membership } from '@/domain/memberships/schemas';
import {
  getMembershipDisplayStatus,
  type MembershipDisplayStatus,
} from '@/domain/memberships/status';
import { useNow } from '@/hooks/core/useNow';
import { describeBalance, describeSchedule } from './describeMembership';
import { PlanIcon } from './PlanIcon';

const STATUS_TONES: Record<MembershipDisplayStatus, Tone> = {
  active: 'success',
  paused: 'warning',
  ending: 'warning',
  overdue: 'brand',
  ended: 'neutral',
};

interface MembershipRowProps {
  membership: Membership;
  /** For a list that spans several businesses. */
  hasBusinessName?: boolean;
}

export function MembershipRow({ membership, hasBusinessName }: MembershipRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getMembershipDisplayStatus(membership, useNow());
  const schedule = describeSchedule(membership);

  return (
    <Row
      title={membership.terms.name}
      subtitle={hasBusinessName ? `${membership.businessName}\n${schedule}` : schedule}
      leading={<PlanIcon terms={membership.terms} isMuted={status === 'ended'} />}
      onPress={() => navigation.navigate('MembershipDetail', { membershipId: membership.id })}>
      <Pill label={t(`memberships.statuses.${status}`)} tone={STATUS_TONES[status]} />
      {status !== 'ended' && <Pill label={describeBalance(membership.creditsLeft)} />}
    </Row>
  );
}
