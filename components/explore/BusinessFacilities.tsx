import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSlot } from '@/components/catalogue/describeItems';
import { ErrorBanner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import type { Business } from '@/domain/business/schemas';
import type { Facility } from '@/domain/catalogue/schemas';
import { useFacilities } from '@/hooks/catalogue/useCatalogue';
import { useNow } from '@/hooks/core/useNow';
import { useIsPayable } from '@/hooks/explore/useIsPayable';
import { BookableRow } from './BookableRow';

export function BusinessFacilities({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isPayable = useIsPayable(business);
  const { data = [], error, reload } = useFacilities(business.id);
  const facilities = data.filter((facility) => !facility.archived);
  if (facilities.length === 0) return <ErrorBanner error={error} onRetry={reload} />;

  function renderFacility(facility: Facility): ReactNode {
    const { id: facilityId, pricePerSlotCents: priceCents } = facility;
    const rental = { activityId: null, facilityId, priceCents, startsAt: now };
    return (
      <BookableRow
        key={facilityId}
        title={facility.name}
        subtitle={describeSlot(facility)}
        priceCents={priceCents}
        leading={<IconTile icon={SPORT_ICONS[facility.sport]} />}
        action={isPayable(rental) ? 'book' : 'unpayable'}
        onPress={() => navigation.navigate('BookFacility', { facilityId })}
      />
    );
  }

  return <Section title={t('catalogue.facility.plural')}>{facilities.map(renderFacility)}</Section>;
}
