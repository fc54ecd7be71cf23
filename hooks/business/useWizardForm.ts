import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  buildBlankFormValues,
  businessFormSchema,
  type BusinessDetails,
  type BusinessFormValues,
} from '@/domain/business/details';
import { getDeviceTimeZone } from '@/domain/core/time';
import { useDraft } from '@/hooks/core/useDraft';
import { useZodForm } from '@/hooks/core/useZodForm';

const FIELD_NAMES = businessFormSchema.keyof().options;

interface WizardForm {
  form: UseFormReturn<BusinessFormValues, unknown, BusinessDetails>;
  stepIndex: number;
  setStepIndex(stepIndex: number): void;
  clearDraft(): void;
}

/** The wizard's form and step, which resume after leaving the screen or restarting the app. */
export function useWizardForm(): WizardForm {
  const valuesDraft = useDraft('businessWizard/values', buildBlankFormValues(getDeviceTimeZone()));
  const stepDraft = useDraft('businessWizard/step', 0);
  const form = useZodForm(businessFormSchema, valuesDraft.value);
  const saveValues = valuesDraft.setValue;

  useEffect(() => {
    const subscription = form.watch(() => {
      saveValues(form.getValues());
      // The form revalidates by itself only after a submit, which the earlier steps never make.
      const invalidFields = FIELD_NAMES.filter((name) => form.getFieldState(name).invalid);
      if (invalidFields.length > 0) void form.trigger(invalidFields);
    });
    return () => subscription.unsubscribe();
  }, [form, saveValues]);

  return {
    form,
    stepIndex: stepDraft.value,
    setStepIndex: stepDraft.setValue,
    clearDraft() {
      valuesDraft.clear();
      stepDraft.clear();
    },
  };
}
