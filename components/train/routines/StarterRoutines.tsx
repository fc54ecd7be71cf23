import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { STARTER_ROUTINE_IDS } from '@/domain/train/starterRoutines';

/** Offers the starter routines that are not among `existingNames`. Each opens in the editor. */
export function StarterRoutines({ existingNames }: { existingNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const starterIds = STARTER_ROUTINE_IDS.filter(
    (starterId) => !existingNames.includes(t(`train.starters.${starterId}.name`))
  );

  return (
    <Section title={t('train.starters.title')}>
      {starterIds.map((starterId) => (
        <Row
          key={starterId}
          title={t(`train.starters.${starterId}.name`)}
          subtitle={t(`train.starters.${starterId}.description`)}
          onPress={() => navigation.navigate('RoutineEditor', { starterId })}
        />
      ))}
    </Section>
  );
}
