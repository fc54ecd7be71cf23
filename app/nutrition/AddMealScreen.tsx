import { useNavigation } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { PortionForm } from '@/components/nutrition/PortionForm';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { PortionValues } from '@/domain/nutrition/forms';
import type { FoodSuggestion } from '@/domain/nutrition/meals';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { useFoodSearch } from '@/hooks/nutrition/useFoodSearch';
import { useAddMeal, useMealTarget } from '@/hooks/nutrition/useMeals';

function FoodRow({ food, onPress }: { food: FoodSuggestion; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={food.name}
      subtitle={t('nutrition.food.kcalPer100g', { kcal: food.kcalPer100g })}
      leading={<IconTile icon={Plus} />}
      onPress={onPress}
      actions={
        <IconButton
          icon={Pencil}
          variant="muted"
          label={t('nutrition.food.editNamed', { name: food.name })}
          onPress={() => navigation.navigate('FoodEditor', { foodId: food.id })}
        />
      }
    />
  );
}

export function AddMealScreen({ navigation, route }: ScreenProps<'AddMeal'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { date, slot } = useMealTarget(route.params);
  const [searchText, setSearchText] = useState('');
  const [selectedFood, setSelectedFood] = useState<FoodSuggestion | null>(null);
  const foods = useFoodSearch(searchText);
  const addMeal = useAddMeal();
  const name = searchText.trim();
  const emptyKey = name === '' ? 'empty' : 'noMatch';

  async function addPortion(food: FoodSuggestion, portion: PortionValues): Promise<void> {
    const outcome = await addMeal.run({ ...portion, food, date });
    if (!outcome.ok) return;
    setSelectedFood(null);
    navigation.popTo('Tabs', { screen: 'Nutrition' });
  }

  return (
    <Page
      layout="fill"
      title={t(`nutrition.addTo.${slot}`)}
      toolbar={
        <>
          <DownloadFailureBanner />
          {date !== today && (
            <Banner
              icon={Calendar}
              message={t('nutrition.day.otherDay', { date: formatDate(date, 'long') })}
            />
          )}
          <SearchField
            label={t('nutrition.food.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      footer={
        <Button
          icon={Plus}
          label={t('nutrition.food.new')}
          onPress={() => navigation.navigate('NewFood', { date, slot, name })}
        />
      }>
      <List
        source={foods}
        renderItem={(food) => <FoodRow food={food} onPress={() => setSelectedFood(food)} />}
        empty={{
          icon: Apple,
          title: t(`nutrition.food.${emptyKey}.title`),
          message: t(`nutrition.food.${emptyKey}.message`),
        }}
      />
      {selectedFood && (
        <Sheet isOpen title={selectedFood.name} onClose={() => setSelectedFood(null)}>
          <PortionForm
            food={selectedFood}
            initialValues={{ grams: selectedFood.suggestedGrams, slot }}
            submitLabel={t('common.add')}
            error={addMeal.error}
            onSubmit={(portion) => addPortion(selectedFood, portion)}
          />
        </Sheet>
      )}
    </Page>
  );
}
