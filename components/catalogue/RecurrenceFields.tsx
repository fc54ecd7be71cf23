import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceField } from '@/components/ui/Chips';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { WeekdaysField } from '@/components/ui/WeekdaysField';
import type { NewClass } from '@/domain/catalogue/contracts';
import { SERIES_HORIZON_WEEKS } from '@/domain/catalogue/series';
import { addToDate, getWeekday } from '@/domain/core/time';

const DEFAULT_COURSE_LENGTH = { weeks: 4 };

type Recurrence = NonNullable<NewClass['recurrence']>;

interface WeeklyFieldsProps {
  startDate: string;
  recurrence: Recurrence;
  onChange(recurrence: Recurrence): void;
}

function WeeklyFields({ startDate, recurrence, onChange }: WeeklyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const defaultLastDate = addToDate(startDate, DEFAULT_COURSE_LENGTH);
  return (
    <View className="gap-4 pb-4">
      <WeekdaysField
        label={t('catalogue.recurrence.weekdays')}
        error={recurrence.weekdays.length === 0 ? t('common.validation.chooseOne') : undefined}
        value={recurrence.weekdays}
        onChange={(weekdays) => onChange({ ...recurrence, weekdays })}
      />
      <ChoiceField
        label={t('catalogue.recurrence.ends')}
        options={[
          { value: false, label: t('catalogue.recurrence.never') },
          { value: true, label: t('catalogue.recurrence.onDate') },
        ]}
        value={recurrence.lastDate !== null}
        onChange={(hasEnd) =>
          onChange({ ...recurrence, lastDate: hasEnd ? defaultLastDate : null })
        }
      />
      {recurrence.lastDate !== null && (
        <DateTimeField
          mode="date"
          label={t('catalogue.recurrence.lastDate')}
          minimumDate={startDate}
          value={recurrence.lastDate}
          onChange={(lastDate) => onChange({ ...recurrence, lastDate })}
        />
      )}
      <Text variant="caption" color="muted">
        {t('catalogue.recurrence.hint', { weeks: SERIES_HORIZON_WEEKS })}
      </Text>
    </View>
  );
}

export function RecurrenceFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<NewClass>();
  const date = useWatch({ control, name: 'date' });
  const defaultRecurrence = { weekdays: [getWeekday(date)], lastDate: null };

  return (
    <FormField control={control} name="recurrence">
      {({ value, onChange }) => (
        <View className="border-y border-line">
          <SwitchRow
            label={t('catalogue.recurrence.weekly')}
            value={value !== null}
            onChange={(isWeekly) => onChange(isWeekly ? defaultRecurrence : null)}
          />
          {value && <WeeklyFields startDate={date} recurrence={value} onChange={onChange} />}
        </View>
      )}
    </FormField>
  );
}
