import { useNavigation, useRoute } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MealEntrySheet } from '@/components/nutrition/MealEntrySheet';
import { MealSlotCard } from '@/components/nutrition/MealSlotCard';
import { NutrientRings } from '@/components/nutrition/NutrientRings';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DayStrip } from '@/components/ui/DayStrip';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { MEAL_SLOTS, type MealEntry } from '@/domain/nutrition/schemas';
import { useGoal } from '@/hooks/activity/useGoal';
import { useToday } from '@/hooks/core/useNow';
import { useDayMeals } from '@/hooks/nutrition/useMeals';

function DayMeals({ date, meals }: { date: string; meals: MealEntry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDefault: hasDefaultGoal } = useGoal();
  const [editedEntry, setEditedEntry] = useState<MealEntry | null>(null);

  return (
    <View className="gap-3">
      <NutrientRings meals={meals} />
      {hasDefaultGoal && (
        <Banner
          message={t('nutrition.day.standardGoals')}
          action={{
            label: t('nutrition.day.setGoals'),
            onPress: () => navigation.navigate('GoalEditor'),
          }}
        />
      )}
      {MEAL_SLOTS.map((slot) => (
        <MealSlotCard
          key={slot}
          slot={slot}
          entries={meals.filter((entry) => entry.slot === slot)}
          onAdd={() => navigation.navigate('AddMeal', { date, slot })}
          onEdit={setEditedEntry}
        />
      ))}
      {editedEntry && <MealEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </View>
  );
}

export function NutritionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const today = useToday();
  // Null follows the current day, also past midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? today;
  const dayMeals = useDayMeals(date);

  // Switching tabs returns to today, so that a later meal is not logged on a day viewed earlier.
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        if (state.routes[state.index]?.key !== route.key) setSelectedDate(null);
      }),
    [navigation, route.key]
  );

  function selectDate(nextDate: string): void {
    setSelectedDate(nextDate === today ? null : nextDate);
  }

  return (
    <Page
      title={t('common.tabs.Nutrition')}
      actions={
        <View className="flex-row">
          {date !== today && (
            <Button
              variant="plain"
              size="small"
              label={t('common.today')}
              onPress={() => selectDate(today)}
            />
          )}
          <Button
            variant="tinted"
            size="small"
            icon={Target}
            label={t('nutrition.goals.title')}
            onPress={() => navigation.navigate('Goals')}
          />
        </View>
      }>
      <SyncStatusBanner />
      <DayStrip date={date} today={today} onChange={selectDate} />
      <LoadableView source={dayMeals}>
        {(meals) => <DayMeals date={date} meals={meals} />}
      </LoadableView>
    </Page>
  );
}
