import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { DeskChange } from '@/domain/memberships/contracts';
import { previewRefundCents } from '@/domain/memberships/endings';
import { useNow } from '@/hooks/core/useNow';
import { ReleasePreview } from './ReleasePreview';
import type { ChangeFormProps } from './types';

export function EndForm({ membership, action, onSubmit }: ChangeFormProps<DeskChange>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [refundsUnusedPart, setRefundsUnusedPart] = useState(false);

  function renderConfirmation(releasedCount: number): ReactNode {
    const amountCents = previewRefundCents(membership, releasedCount, now);
    return (
      <>
        {amountCents > 0 && (
          <SwitchRow
            label={t('memberships.end.refund', { amountCents })}
            description={t('memberships.end.refundHint')}
            value={refundsUnusedPart}
            onChange={setRefundsUnusedPart}
          />
        )}
        <SubmitButton
          action={action}
          label={t('memberships.end.confirm')}
          onPress={() => onSubmit({ kind: 'end', refundsUnusedPart })}
        />
      </>
    );
  }

  return (
    <>
      <Text color="muted">{t('memberships.end.message')}</Text>
      <ReleasePreview changedMembership={{ ...membership, endsAt: now }}>
        {renderConfirmation}
      </ReleasePreview>
    </>
  );
}
