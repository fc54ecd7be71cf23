import type { FieldProps } from './FieldFrame';

/** The value is a local date (YYYY-MM-DD) or a wall-clock time (HH:mm), without a zone. */
export interface DateTimeFieldProps extends FieldProps<string | null | undefined, string> {
  mode: 'date' | 'time';
  minimumDate?: string;
  maximumDate?: string;
}
