import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import timeZones from '@/assets/timeZones.json';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { OptionList } from '@/components/ui/OptionList';
import { PickerField } from '@/components/ui/PickerField';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { searchTimeZones } from '@/domain/business/timeZones';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';
import { describeTimeZone } from './describeTimeZone';

function TimeZoneSearch({ label, value, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const options = searchTimeZones(timeZones, value, searchText, describeTimeZone).map(
    (timeZone) => ({
      value: timeZone,
      label: describeTimeZone(timeZone),
      description: t('business.timeZone.localTime', { time: formatTime(now, timeZone) }),
    })
  );

  return (
    <>
      <SearchField
        label={t('business.timeZone.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {options.length === 0 ? (
        <Text color="muted">{t('business.timeZone.noMatch')}</Text>
      ) : (
        <OptionList label={label} options={options} value={value} onChange={onChange} />
      )}
    </>
  );
}

export function TimeZoneField({ value, onChange, ...frame }: FieldProps<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <PickerField
        {...frame}
        text={describeTimeZone(value)}
        icon={Globe}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={frame.label} onClose={() => setIsOpen(false)}>
        <TimeZoneSearch label={frame.label} value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}
