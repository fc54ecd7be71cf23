import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { toLastDate, toLocalDate } from '@/domain/core/time';
import type { MemberChange } from '@/domain/memberships/contracts';
import { getLastPaidCycle } from '@/domain/memberships/periods';
import { getRenewalPlan } from '@/domain/memberships/renewals';
import { ReleasePreview } from './ReleasePreview';
import type { ChangeFormProps } from './types';

type FormProps = ChangeFormProps<MemberChange>;

export function CancelForm({ membership, action, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const endsAt = getLastPaidCycle(membership).periodEnd;

  return (
    <>
      <Text color="muted">
        {membership.status === 'past_due'
          ? t('memberships.cancel.overdueMessage')
          : t('memberships.cancel.message', { date: toLastDate(endsAt, membership.timeZone) })}
      </Text>
      <ReleasePreview changedMembership={{ ...membership, endsAt }}>
        {() => (
          <SubmitButton
            action={action}
            label={t('memberships.cancel.confirm')}
            onPress={() => onSubmit({ kind: 'cancel' })}
          />
        )}
      </ReleasePreview>
    </>
  );
}

export function UndoCancelForm({ membership, action, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const date = toLocalDate(getLastPaidCycle(membership).periodEnd, membership.timeZone);
  const amountCents = getRenewalPlan(membership).terms.priceCents;

  return (
    <>
      <Text color="muted">{t('memberships.undoCancel.message', { date, amountCents })}</Text>
      <SubmitButton
        action={action}
        label={t('memberships.undoCancel.confirm')}
        onPress={() => onSubmit({ kind: 'undoCancel' })}
      />
    </>
  );
}
