import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBalance, describeSchedule } from '@/components/memberships/describeMembership';
import { Avatar } from '@/components/ui/Avatar';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Tone } from '@/components/ui/theme';
import { getRenewalPlan } from '@/domain/memberships/renewals';
import type { Membership } from '@/domain/memberships/schemas';
import { RENEWAL_GROUPS, type RenewalGroup } from '@/domain/memberships/status';
import { useRenewals } from '@/hooks/memberships/useRenewals';

/** A card renewal needs nothing from staff, so only the others are highlighted. */
function getTone({ status, dueAt, cardChargeId }: Membership): Tone {
  if (status === 'past_due') return 'brand';
  return dueAt !== null && cardChargeId !== null ? 'neutral' : 'warning';
}

function RenewalRow({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, clientName, dueAt, cardChargeId, creditsLeft } = membership;
  const { terms } = dueAt === null ? membership : getRenewalPlan(membership);
  const amountText = t(`memberships.renewals.${cardChargeId === null ? 'atDesk' : 'byCard'}`, {
    amountCents: terms.priceCents,
  });

  return (
    <Row
      title={clientName}
      subtitle={`${terms.name} · ${dueAt === null ? describeBalance(creditsLeft) : amountText}`}
      leading={<Avatar name={clientName} />}
      onPress={() => navigation.navigate('MembershipDetail', { membershipId: id })}>
      <Pill label={describeSchedule(membership)} tone={getTone(membership)} />
    </Row>
  );
}

export function RenewalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [group, setGroup] = useState<RenewalGroup>('overdue');
  const memberships = useRenewals(group);

  return (
    <Page
      title={t('memberships.renewals.title')}
      layout="fill"
      toolbar={
        <SegmentedControl
          label={t('memberships.renewals.title')}
          options={RENEWAL_GROUPS.map((value) => ({
            value,
            label: t(`memberships.renewals.${value}.label`),
          }))}
          value={group}
          onChange={setGroup}
        />
      }>
      <List
        source={memberships}
        renderItem={(membership) => <RenewalRow membership={membership} />}
        empty={{
          icon: CalendarCheck,
          title: t(`memberships.renewals.${group}.empty`),
          message: t(`memberships.renewals.${group}.emptyHint`),
        }}
      />
    </Page>
  );
}
