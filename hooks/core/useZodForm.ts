import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeIssue } from '@/utility/describeIssue';

/** A form validated by `schema`, with messages in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}

/** A form over live data: the fields that the user has not edited follow `values`. */
export function useLiveZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  values: DefaultValues<NoInfer<Input>>
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: describeIssue }),
    values: values as Input,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
}
