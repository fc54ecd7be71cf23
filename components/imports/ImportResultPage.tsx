import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { Page } from '@/components/ui/Page';
import { SuccessView } from '@/components/ui/SuccessView';
import { useFormatter } from '@/hooks/core/useFormatter';

interface ImportResultPageProps {
  message: string;
  counts: { label: string; count: number }[];
  action: { label: string; onPress(): void };
  onBack(): void;
}

export function ImportResultPage({
  message,
  counts,
  action,
  onBack,
}: ImportResultPageProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Page actions={null} onBack={onBack} footer={<Button {...action} />}>
      <SuccessView title={t('imports.result.title')} message={message} />
      <Card>
        <DividedList>
          {counts.map(({ label, count }) => (
            <DetailRow key={label} label={label} value={formatNumber(count)} />
          ))}
        </DividedList>
      </Card>
    </Page>
  );
}
