import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionImpact } from '@/components/bookings/SessionImpact';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getSessionImpactContract } from '@/domain/bookings/contracts';
import { useClub } from '@/hooks/business/useClub';
import type { ActionState } from '@/hooks/core/useAction';
import { useCallableQuery } from '@/hooks/core/useFetchedData';

interface ImpactSheetProps {
  change: 'cancel' | 'move';
  sessionIds: string[];
  message?: string;
  /** The state of the request that `onConfirm` starts. */
  action: ActionState;
  onConfirm(): void;
  onClose(): void;
}

/** Shows who is affected and what is refunded, before sessions are cancelled or moved. */
export function ImpactSheet({
  change,
  sessionIds,
  message,
  action,
  onConfirm,
  onClose,
}: ImpactSheetProps): ReactNode {
  const { t } = useTranslation();
  const businessId = useClub().business.id;
  // Shares its request with SessionImpact. Nothing can be confirmed before the impact is shown.
  const impact = useCallableQuery(getSessionImpactContract, { businessId, sessionIds });
  const count = sessionIds.length;

  return (
    <Sheet isOpen title={t(`catalogue.impact.${change}.title`, { count })} onClose={onClose}>
      {message ? <Text color="muted">{message}</Text> : null}
      <SessionImpact sessionIds={sessionIds} change={change} />
      <ErrorBanner error={action.error} />
      <View className="gap-2">
        <Button
          label={t(`catalogue.impact.${change}.confirm`, { count })}
          isDisabled={impact.data === undefined}
          isLoading={action.isPending}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={t('catalogue.impact.dismiss')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
