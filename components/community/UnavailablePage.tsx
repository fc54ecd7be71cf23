import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { UnavailableState } from '@/components/ui/UnavailableState';

/** Replaces the screen of something that was deleted, is hidden or has expired. */
export function UnavailablePage({ subject }: { subject: 'post' | 'story' | 'group' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <UnavailableState
        title={t(`community.unavailable.${subject}.title`)}
        message={t(`community.unavailable.${subject}.message`)}
      />
    </Page>
  );
}
