import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { BusinessActivities } from '@/components/explore/BusinessActivities';
import { BusinessFacilities } from '@/components/explore/BusinessFacilities';
import { BusinessHours } from '@/components/explore/BusinessHours';
import { BusinessOverview } from '@/components/explore/BusinessOverview';
import { ClassSchedule } from '@/components/explore/ClassSchedule';
import { BusinessPlans } from '@/components/memberships/BusinessPlans';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { businessCollection, type Business } from '@/domain/business/schemas';
import { useLiveDocument } from '@/hooks/core/useLiveData';

function BusinessSections({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  if (business.status === 'closed') {
    return (
      <EmptyState icon={Store} title={business.name} message={t('refusals.business_closed')} />
    );
  }
  return (
    <>
      <BusinessOverview business={business} />
      <ClassSchedule business={business} />
      <BusinessFacilities business={business} />
      <Section title={t('memberships.plans.title')}>
        <BusinessPlans business={business} />
      </Section>
      <BusinessActivities businessId={business.id} />
      <BusinessHours calendar={business} />
    </>
  );
}

export function BusinessPageScreen({ route }: ScreenProps<'BusinessPage'>): ReactNode {
  const { t } = useTranslation();
  const source = useLiveDocument(businessCollection, route.params.businessId);
  return (
    <Page title={t('explore.page.title')}>
      <LoadableView source={source}>
        {(business) => <BusinessSections business={business} />}
      </LoadableView>
    </Page>
  );
}
