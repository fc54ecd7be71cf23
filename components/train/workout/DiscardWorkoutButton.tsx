import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';

export function DiscardWorkoutButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useTranslation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('train.workout.discardTitle'),
      message: t('train.workout.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('train.workout.keepTraining'),
    });
    if (isConfirmed) onDiscard();
  }

  return <Button variant="plain" label={t('train.workout.discard')} onPress={confirmDiscard} />;
}
