import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useCloseScreen } from '@/components/ui/useCloseScreen';

/** Replaces the screen of something that was deleted, is hidden or has expired. */
export function UnavailablePage({ subject }: { subject: 'post' | 'story' | 'group' }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Page>
      <EmptyState
        icon={EyeOff}
        title={t(`community.unavailable.${subject}.title`)}
        message={t(`community.unavailable.${subject}.message`)}
        action={{ label: t('community.unavailable.goBack'), onPress: closeScreen }}
      />
    </Page>
  );
}
