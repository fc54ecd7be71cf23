import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'es-toolkit/math';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { INTL_LOCALES } from '@/domain/core/formatter';
import { toLocale } from '@/domain/core/locale';
import { DEVICE_TIME_ZONE, toLocalDate, toLocalTime } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { Button } from './Button';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { colors } from './theme';

function parsePickerDate(isoText: string | null | undefined): Date | undefined {
  return isoText ? DateTime.fromISO(isoText).toJSDate() : undefined;
}

/** The iOS picker shows the nearest allowed date without reporting it as a change. */
function clampDate(date: Date, limits: { minimumDate?: Date; maximumDate?: Date }): Date {
  const minimumTime = limits.minimumDate?.getTime() ?? -Infinity;
  const maximumTime = limits.maximumDate?.getTime() ?? Infinity;
  return new Date(clamp(date.getTime(), minimumTime, maximumTime));
}

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...frame
}: DateTimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  // Android shows its own dialog; iOS shows the picker in a sheet while this is set.
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const pickerOptions = {
    mode,
    minimumDate: parsePickerDate(minimumDate),
    maximumDate: parsePickerDate(maximumDate),
  };

  function selectDate(date: Date): void {
    const toLocalText = mode === 'date' ? toLocalDate : toLocalTime;
    setSheetDate(null);
    onChange(toLocalText(date.getTime(), DEVICE_TIME_ZONE));
  }

  function openPicker(): void {
    const initialDate = clampDate(parsePickerDate(value) ?? new Date(), pickerOptions);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_, date) => selectDate(date),
      });
    } else {
      setSheetDate(initialDate);
    }
  }

  const text = value && mode === 'date' ? formatDate(value) : value;
  return (
    <>
      <PickerField
        {...frame}
        text={text || null}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet isOpen title={frame.label} onClose={() => setSheetDate(null)}>
          <View className="items-center">
            <DateTimePicker
              {...pickerOptions}
              value={sheetDate}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={INTL_LOCALES[toLocale(i18n.language)]}
              accentColor={colors.brand}
              themeVariant="light"
              onValueChange={(_, date) => setSheetDate(date)}
            />
          </View>
          <Button label={t('common.done')} onPress={() => selectDate(sheetDate)} />
        </Sheet>
      )}
    </>
  );
}
