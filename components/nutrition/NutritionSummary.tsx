import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/core/useNow';
import { useDayMeals } from '@/hooks/nutrition/useMeals';
import { NutrientRings } from './NutrientRings';

export function NutritionSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayMeals = useDayMeals(useToday());
  return (
    <Section
      title={t('nutrition.summary.title')}
      link={{
        label: t('nutrition.summary.open'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Nutrition' }),
      }}>
      <LoadableView source={dayMeals}>{(meals) => <NutrientRings meals={meals} />}</LoadableView>
    </Section>
  );
}
