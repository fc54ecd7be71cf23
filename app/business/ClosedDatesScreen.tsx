import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosureForm } from '@/components/business/ClosureForm';
import { ClosureRow } from '@/components/business/ClosureRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { listUpcomingClosures } from '@/domain/business/closures';
import { useClub } from '@/hooks/business/useClub';
import { useToday } from '@/hooks/core/useNow';

export function ClosedDatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const today = useToday(business.timeZone);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closures = listUpcomingClosures(business.closedDates, today);

  return (
    <Page
      title={t('business.closures.title')}
      footer={<Button label={t('business.closures.add')} onPress={() => setIsFormOpen(true)} />}>
      {closures.length === 0 && (
        <EmptyState
          icon={CalendarOff}
          title={t('business.closures.empty.title')}
          message={t('business.closures.empty.message')}
        />
      )}
      {closures.map((range) => (
        <ClosureRow key={range.from} business={business} range={range} />
      ))}
      <Sheet
        isOpen={isFormOpen}
        title={t('business.closures.add')}
        onClose={() => setIsFormOpen(false)}>
        <ClosureForm businessId={business.id} today={today} onSaved={() => setIsFormOpen(false)} />
      </Sheet>
    </Page>
  );
}
