import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeActivity } from '@/components/catalogue/describeItems';
import { ErrorBanner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import { useActivities } from '@/hooks/catalogue/useCatalogue';

export function BusinessActivities({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const { data = [], error, reload } = useActivities(businessId);
  const activities = data.filter((activity) => !activity.archived);
  if (activities.length === 0) return <ErrorBanner error={error} onRetry={reload} />;

  return (
    <Section title={t('catalogue.activity.plural')}>
      {activities.map((activity) => (
        <Row
          key={activity.id}
          title={activity.name}
          subtitle={describeActivity(activity)}
          leading={<IconTile icon={SPORT_ICONS[activity.sport]} tone="neutral" />}
        />
      ))}
    </Section>
  );
}
