import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  return <Page title={t('common.tabs.Coach')}>{null}</Page>;
}
