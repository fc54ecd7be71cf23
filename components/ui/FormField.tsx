import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface FieldBinding<Value> {
  value: Value;
  /** Accepts any value, since the form's schema validates it. */
  onChange(value: unknown): void;
  error: string | undefined;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children(field: FieldBinding<FieldPathValue<Values, Name>>): ReactNode;
}

/** Binds a field to a form: `{(field) => <TextField {...field} label="Name" />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}
