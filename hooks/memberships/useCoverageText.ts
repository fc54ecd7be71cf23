import { useTranslation } from 'react-i18next';
import type { Coverage } from '@/domain/memberships/schemas';
import { useActivities, useFacilities } from '@/hooks/catalogue/useCatalogue';

/** Names the classes and facilities that a plan covers. */
export function useCoverageText(businessId: string, coverage: Coverage): string {
  const { t } = useTranslation();
  const activities = useActivities(businessId).data ?? [];
  const facilities = useFacilities(businessId).data ?? [];

  const coveredIds = [...(coverage.activityIds ?? []), ...coverage.facilityIds];
  const names = [...activities, ...facilities]
    .filter(({ id }) => coveredIds.includes(id))
    .map(({ name }) => name);
  if (coverage.activityIds === null) names.unshift(t('memberships.allClasses'));
  return names.join(', ');
}
