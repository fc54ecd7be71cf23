import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentRow } from '@/components/finances/PaymentRow';
import { ReportPeriodPicker } from '@/components/finances/ReportPeriodPicker';
import { RevenueSummary } from '@/components/finances/RevenueSummary';
import { OwedRefundsBanner } from '@/components/payments/OwedRefundsBanner';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { SplitList } from '@/components/ui/SplitList';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { getCalendarRange, type DateRange } from '@/domain/core/time';
import { isReportRange } from '@/domain/finances/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useToday } from '@/hooks/core/useNow';
import { useFinancesExport, usePayments, useRevenueTotals } from '@/hooks/finances/useFinances';

function Report({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const totals = useRevenueTotals(range);
  const payments = usePayments(range);
  const header = (
    <>
      <LoadableView source={totals}>{(data) => <RevenueSummary totals={data} />}</LoadableView>
      <OwedRefundsBanner />
    </>
  );

  return (
    <SplitList
      source={payments}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      header={payments.data && header}
      heading={payments.data && t('finances.payments')}
      empty={{ icon: ReceiptText, title: t('finances.empty'), message: t('finances.emptyHint') }}
    />
  );
}

export function FinancesScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday(useClub().business.timeZone);
  const [range, setRange] = useState(() => getCalendarRange(today, 'month'));
  const csvExport = useFinancesExport();

  return (
    <Page
      title={t('finances.title')}
      layout="fill"
      isWide
      toolbar={<ReportPeriodPicker range={range} today={today} onChange={setRange} />}
      footer={
        <SubmitButton
          action={csvExport}
          icon={Download}
          label={t('finances.export')}
          isDisabled={!isReportRange(range)}
          onPress={() => csvExport.run(range)}
        />
      }>
      {isReportRange(range) && <Report key={`${range.from}/${range.to}`} range={range} />}
    </Page>
  );
}
