import type { ReactNode } from 'react';
import { toLastDate } from '@/domain/core/time';
import type { DeskChange } from '@/domain/memberships/contracts';
import { getRenewalPeriod, getRenewalPlan } from '@/domain/memberships/renewals';
import { useNow } from '@/hooks/core/useNow';
import { DeskPaymentForm } from '../DeskPaymentForm';
import type { ChangeFormProps } from './types';

export function RenewForm({
  membership,
  action,
  onSubmit,
}: ChangeFormProps<DeskChange>): ReactNode {
  const { periodEnd } = getRenewalPeriod(membership, useNow());
  return (
    <DeskPaymentForm
      terms={getRenewalPlan(membership).terms}
      lastDate={toLastDate(periodEnd, membership.timeZone)}
      action={action}
      onSubmit={(method) => onSubmit({ kind: 'renew', method })}
    />
  );
}
