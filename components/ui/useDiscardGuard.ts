import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from './ConfirmSheet';

/** Asks before a screen with unsaved edits is left. Call `allowExit` after a successful save. */
export function useDiscardGuard(hasUnsavedEdits: boolean): { allowExit(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldExit =
      isExitAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (shouldExit) navigation.dispatch(data.action);
  });

  return {
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
