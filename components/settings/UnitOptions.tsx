import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/ui/OptionList';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/core/units';

interface UnitOptionsProps {
  value: UnitSystem;
  onChange(units: UnitSystem): void;
}

export function UnitOptions({ value, onChange }: UnitOptionsProps): ReactNode {
  const { t } = useTranslation();
  const options = UNIT_SYSTEMS.map((units) => ({
    value: units,
    label: t(`settings.units.${units}.name`),
    description: t(`settings.units.${units}.description`),
  }));
  return (
    <OptionList
      label={t('settings.units.title')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
