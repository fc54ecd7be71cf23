import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { useCloseScreen } from './useCloseScreen';

interface UnavailableStateProps {
  title?: string;
  message?: string;
}

/** Replaces content that is missing or forbidden, which the security rules report alike. */
export function UnavailableState({ title, message }: UnavailableStateProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <EmptyState
      icon={EyeOff}
      title={title ?? t('common.unavailable.title')}
      message={message ?? t('common.unavailable.message')}
      action={{ label: t('common.unavailable.goBack'), onPress: closeScreen }}
    />
  );
}
