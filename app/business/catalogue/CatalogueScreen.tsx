import Dumbbell from 'lucide-react-native/icons/dumbbell';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CatalogueSection } from '@/components/catalogue/CatalogueSection';
import { describeActivity, describeFacility } from '@/components/catalogue/describeItems';
import { Columns } from '@/components/ui/Columns';
import { IconTile } from '@/components/ui/IconTile';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useClub } from '@/hooks/business/useClub';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const catalogue = useCatalogue(business.id);

  return (
    <Page isWide title={t('catalogue.title')}>
      <LoadableView source={catalogue}>
        {({ activities, facilities }) => (
          <Columns>
            <CatalogueSection
              kind="activity"
              emptyIcon={Dumbbell}
              items={activities}
              describeItem={describeActivity}
              onOpenEditor={(activityId) =>
                navigation.navigate('CatalogueActivityEditor', { activityId })
              }
            />
            <>
              <CatalogueSection
                kind="facility"
                emptyIcon={LandPlot}
                items={facilities}
                describeItem={describeFacility}
                onOpenEditor={(facilityId) => navigation.navigate('FacilityEditor', { facilityId })}
              />
              <Section title={t('memberships.plans.title')}>
                <Row
                  title={t('catalogue.plansLink')}
                  leading={<IconTile icon={Ticket} />}
                  onPress={() => navigation.navigate('Plans')}
                />
              </Section>
            </>
          </Columns>
        )}
      </LoadableView>
    </Page>
  );
}
