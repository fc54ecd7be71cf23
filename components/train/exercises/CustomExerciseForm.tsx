import { uniq } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceField, MultiChoiceField } from '@/components/ui/Chips';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { createExerciseFormSchema } from '@/domain/train/forms';
import {
  customExerciseCollection,
  EQUIPMENT,
  EXERCISE_KINDS,
  MUSCLES,
  type Exercise,
} from '@/domain/train/schemas';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { useExercises } from '@/hooks/train/useExercises';
import { createId } from '@/utility/createId';

interface CustomExerciseFormProps {
  /** With an `id`, the form edits that exercise. Its kind is then fixed, since its sets depend on it. */
  initialValues: Partial<Exercise>;
  onSaved(exercise: Exercise): void;
}

export function CustomExerciseForm({ initialValues, onSaved }: CustomExerciseFormProps): ReactNode {
  const { t } = useTranslation();
  const { exercises } = useExercises();
  const [id] = useState(() => initialValues.id ?? createId());
  const { name = '', kind = 'weighted', muscles = [], equipment = 'other' } = initialValues;
  const [showsOtherMuscles, setShowsOtherMuscles] = useState(muscles.length > 1);
  const existingNames = exercises.filter((other) => other.id !== id).map((other) => other.name);
  const { control, handleSubmit } = useZodForm(createExerciseFormSchema(existingNames), {
    name,
    kind,
    equipment,
    primaryMuscle: muscles[0] ?? 'other',
    otherMuscles: muscles.slice(1),
  });
  const saveExercise = useSaveRecord(customExerciseCollection);
  const muscleOptions = MUSCLES.map((value) => ({ value, label: t(`train.muscles.${value}`) }));

  const submitExercise = handleSubmit(async ({ primaryMuscle, otherMuscles, ...details }) => {
    const exercise = { id, ...details, muscles: uniq([primaryMuscle, ...otherMuscles]) };
    const outcome = await saveExercise.run(exercise);
    if (outcome.ok) onSaved(exercise);
  });

  return (
    <>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('train.name')} />}
      </FormField>
      {initialValues.id === undefined && (
        <FormField control={control} name="kind">
          {(field) => (
            <ChoiceField
              {...field}
              label={t('train.exercises.kind')}
              options={EXERCISE_KINDS.map((value) => ({ value, label: t(`train.kinds.${value}`) }))}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="equipment">
        {(field) => (
          <SelectField
            {...field}
            label={t('train.exercises.equipment')}
            options={EQUIPMENT.map((value) => ({ value, label: t(`train.equipment.${value}`) }))}
          />
        )}
      </FormField>
      <FormField control={control} name="primaryMuscle">
        {(field) => (
          <SelectField
            {...field}
            label={t('train.exercises.primaryMuscle')}
            options={muscleOptions}
          />
        )}
      </FormField>
      {showsOtherMuscles ? (
        <FormField control={control} name="otherMuscles">
          {(field) => (
            <MultiChoiceField
              {...field}
              label={t('train.exercises.otherMuscles')}
              options={muscleOptions}
            />
          )}
        </FormField>
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('train.exercises.addOtherMuscles')}
          onPress={() => setShowsOtherMuscles(true)}
        />
      )}
      <SubmitButton action={saveExercise} label={t('common.save')} onPress={submitExercise} />
    </>
  );
}
