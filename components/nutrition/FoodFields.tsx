import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { DecimalField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { FoodFormInput } from '@/domain/nutrition/forms';
import { FOOD_FIELD_BY_MACRO, MACROS } from '@/domain/nutrition/nutrients';

/** The fields of `foodFormSchema`, for the form of the enclosing `FormProvider`. */
export function FoodFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<FoodFormInput>();
  return (
    <>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('nutrition.food.name')} />}
      </FormField>
      <Section title={t('nutrition.food.valuesTitle')}>
        <FormField control={control} name="kcalPer100g">
          {(field) => <DecimalField {...field} label={t('nutrition.calories')} suffix="kcal" />}
        </FormField>
        <View className="flex-row gap-2">
          {MACROS.map((macro) => (
            <FormField key={macro} control={control} name={FOOD_FIELD_BY_MACRO[macro]}>
              {(field) => (
                <DecimalField
                  {...field}
                  label={t(`nutrition.macros.${macro}`)}
                  placeholder="0"
                  suffix="g"
                  className="flex-1"
                />
              )}
            </FormField>
          ))}
        </View>
      </Section>
    </>
  );
}
