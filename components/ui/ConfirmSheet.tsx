import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Asks the user in a sheet, and resolves to whether they confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } })
  );
}

/** Mounted once; displays the pending confirmation. */
export function ConfirmSheet(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  // The store outlives a sign-out, so the next account would be asked the same question.
  useEffect(() => () => resolveConfirmation(false), []);
  if (!pending) return null;

  return (
    <Sheet isOpen title={pending.title} onClose={() => resolveConfirmation(false)}>
      {pending.message ? <Text color="muted">{pending.message}</Text> : null}
      <View className="gap-2">
        <Button label={pending.confirmLabel} onPress={() => resolveConfirmation(true)} />
        <Button
          variant="secondary"
          label={pending.cancelLabel ?? t('common.cancel')}
          onPress={() => resolveConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
