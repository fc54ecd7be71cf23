import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormField } from '@/components/ui/FormField';

interface LogStart {
  date: string;
  time: string;
}

interface LogStartFieldsProps<Values extends LogStart> {
  control: Control<Values, unknown, Values>;
  today: string;
}

/** The date and start time of an activity or a finished workout. */
export function LogStartFields<Values extends LogStart>({
  control,
  today,
}: LogStartFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <FormField control={control} name={'date' as FieldPath<Values>}>
        {(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label={t('activity.editor.date')}
            maximumDate={today}
            className="flex-[8]"
          />
        )}
      </FormField>
      <FormField control={control} name={'time' as FieldPath<Values>}>
        {(field) => (
          <DateTimeField
            {...field}
            mode="time"
            label={t('activity.editor.time')}
            className="flex-[7]"
          />
        )}
      </FormField>
    </View>
  );
}
