import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { FormField } from '@/components/ui/FormField';
import { IntegerField } from '@/components/ui/NumberField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { WeightField } from '@/components/ui/WeightField';
import { goalFormSchema } from '@/domain/nutrition/forms';
import { calculateMacroKcal, MACROS } from '@/domain/nutrition/nutrients';
import { goalCollection } from '@/domain/nutrition/schemas';
import { useGoal, type GoalValues } from '@/hooks/activity/useGoal';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useLiveZodForm } from '@/hooks/core/useZodForm';
import { useLoadableRecord } from '@/hooks/sync/useRecords';

function DailyGoalFields({ control }: { control: Control<GoalValues> }): ReactNode {
  const { t } = useTranslation();
  const macroKcal = useWatch({ control, compute: calculateMacroKcal });
  return (
    <Section title={t('nutrition.goals.daily')}>
      <FormField control={control} name="kcal">
        {(field) => <IntegerField {...field} label={t('nutrition.calories')} suffix="kcal" />}
      </FormField>
      <View className="flex-row gap-2">
        {MACROS.map((macro) => (
          <FormField key={macro} control={control} name={macro}>
            {(field) => (
              <IntegerField
                {...field}
                label={t(`nutrition.macros.${macro}`)}
                suffix="g"
                className="flex-1"
              />
            )}
          </FormField>
        ))}
      </View>
      {macroKcal > 0 && (
        <Text variant="caption" color="muted">
          {t('nutrition.goals.macroKcal', { kcal: macroKcal })}
        </Text>
      )}
    </Section>
  );
}

function GoalEditor(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { goal, saveGoal } = useGoal();
  const { control, formState, handleSubmit } = useLiveZodForm(goalFormSchema, goal);
  const { allowExit } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const outcome = await saveGoal.run(values);
    if (!outcome.ok) return;
    allowExit();
    navigation.goBack();
  });

  return (
    <Page
      title={t('nutrition.goals.edit')}
      actions={null}
      footer={<SubmitButton action={saveGoal} label={t('common.save')} onPress={submitForm} />}>
      <DownloadFailureBanner />
      <DailyGoalFields control={control} />
      <Section title={t('nutrition.goals.bodyAndTraining')}>
        <FormField control={control} name="targetWeightKg">
          {(field) => (
            <WeightField
              {...field}
              label={t('nutrition.goals.targetWeight')}
              hint={t('nutrition.goals.targetWeightHint')}
            />
          )}
        </FormField>
        <FormField control={control} name="weeklyWorkouts">
          {(field) => <IntegerField {...field} label={t('nutrition.goals.weeklyWorkouts')} />}
        </FormField>
      </Section>
    </Page>
  );
}

/** On a new device the form waits for the stored goal, so that it does not start from defaults. */
export function GoalEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useLoadableRecord(goalCollection, useIdentity().userId);
  if (data || error) return <GoalEditor />;
  return (
    <Page title={t('nutrition.goals.edit')}>
      <Spinner />
    </Page>
  );
}
