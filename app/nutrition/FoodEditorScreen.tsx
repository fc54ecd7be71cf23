import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DeleteRecordButton } from '@/components/nutrition/DeleteRecordButton';
import { FoodFields } from '@/components/nutrition/FoodFields';
import { Banner } from '@/components/ui/Banner';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { foodFormSchema } from '@/domain/nutrition/forms';
import { foodCollection, type Food } from '@/domain/nutrition/schemas';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useLoadableRecord } from '@/hooks/sync/useRecords';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';

function FoodEditor({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(foodFormSchema, food);
  const saveFood = useSaveRecord(foodCollection);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowExit();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await saveFood.run({ ...values, id: food.id });
    if (outcome.ok) closeEditor();
  });

  return (
    <Page
      title={t('nutrition.food.edit')}
      actions={null}
      footer={<SubmitButton action={saveFood} label={t('common.save')} onPress={submitForm} />}>
      <FormProvider {...form}>
        <FoodFields />
      </FormProvider>
      <Banner message={t('nutrition.food.historyNote')} />
      <DeleteRecordButton
        collection={foodCollection}
        record={food}
        deletedMessage={t('nutrition.food.deleted')}
        onDeleted={closeEditor}
      />
    </Page>
  );
}

export function FoodEditorScreen({ route }: ScreenProps<'FoodEditor'>): ReactNode {
  const { t } = useTranslation();
  const source = useLoadableRecord(foodCollection, route.params.foodId);
  return (
    <LoadablePage title={t('nutrition.food.edit')} source={source}>
      {(food) => <FoodEditor food={food} />}
    </LoadablePage>
  );
}
