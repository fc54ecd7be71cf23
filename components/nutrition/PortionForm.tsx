import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Refusal } from '@/domain/core/refusal';
import { portionFormSchema, type PortionValues } from '@/domain/nutrition/forms';
import { MACROS, sumNutrients } from '@/domain/nutrition/nutrients';
import { MEAL_SLOTS, type FoodValues } from '@/domain/nutrition/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useZodForm } from '@/hooks/core/useZodForm';
import { GramsField } from './GramsField';

function NutrientPreview({ food, grams }: { food: FoodValues; grams: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const nutrients = sumNutrients([{ ...food, grams }]);
  const figures = [
    { label: t('nutrition.calories'), value: formatNumber(nutrients.kcal) },
    ...MACROS.map((macro) => ({
      label: t(`nutrition.macros.${macro}`),
      value: t('nutrition.grams', { grams: nutrients[macro] }),
    })),
  ];
  return (
    <View className="flex-row rounded-control bg-surface py-3">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="flex-1 items-center">
          <Text variant="section">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PortionFormProps {
  food: FoodValues;
  initialValues: PortionValues;
  submitLabel: string;
  error: Refusal | null;
  onSubmit(values: PortionValues): Promise<void>;
}

export function PortionForm({
  food,
  initialValues,
  submitLabel,
  error,
  onSubmit,
}: PortionFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(portionFormSchema, initialValues);
  const grams = useWatch({ control, name: 'grams' });
  const slots = MEAL_SLOTS.map((slot) => ({ value: slot, label: t(`nutrition.slots.${slot}`) }));

  return (
    <>
      <NutrientPreview food={food} grams={portionFormSchema.shape.grams.catch(0).parse(grams)} />
      <FormField control={control} name="grams">
        {(field) => <GramsField {...field} />}
      </FormField>
      <FormField control={control} name="slot">
        {(field) => (
          <SegmentedControl {...field} label={t('nutrition.portion.slot')} options={slots} />
        )}
      </FormField>
      <ErrorBanner error={error} />
      <Button
        label={submitLabel}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(onSubmit)}
      />
    </>
  );
}
