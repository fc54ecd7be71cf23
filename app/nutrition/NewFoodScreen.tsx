import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { FoodFields } from '@/components/nutrition/FoodFields';
import { GramsField } from '@/components/nutrition/GramsField';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { newFoodFormSchema } from '@/domain/nutrition/forms';
import { DEFAULT_PORTION_GRAMS } from '@/domain/nutrition/meals';
import { foodCollection } from '@/domain/nutrition/schemas';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useAddMeal, useMealTarget } from '@/hooks/nutrition/useMeals';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { createId } from '@/utility/createId';

export function NewFoodScreen({ navigation, route }: ScreenProps<'NewFood'>): ReactNode {
  const { t } = useTranslation();
  const { date, slot } = useMealTarget(route.params);
  const [foodId] = useState(createId);
  const saveFood = useSaveRecord(foodCollection);
  const addMeal = useAddMeal();
  const form = useZodForm(newFoodFormSchema, {
    name: route.params.name ?? '',
    kcalPer100g: undefined,
    proteinPer100g: null,
    carbsPer100g: null,
    fatPer100g: null,
    grams: DEFAULT_PORTION_GRAMS,
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ grams, ...values }) => {
    const food = { ...values, id: foodId };
    const foodOutcome = await saveFood.run(food);
    if (!foodOutcome.ok) return;
    const mealOutcome = await addMeal.run({ food, date, slot, grams });
    if (!mealOutcome.ok) return;
    allowExit();
    navigation.popTo('Tabs', { screen: 'Nutrition' });
  });

  return (
    <Page
      title={t('nutrition.food.new')}
      actions={null}
      footer={
        <>
          <ErrorBanner error={saveFood.error ?? addMeal.error} />
          <Button
            label={t(`nutrition.addTo.${slot}`)}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <FormProvider {...form}>
        <FoodFields />
      </FormProvider>
      <Section title={t('nutrition.portion.title')}>
        <FormField control={form.control} name="grams">
          {(field) => <GramsField {...field} />}
        </FormField>
      </Section>
    </Page>
  );
}
