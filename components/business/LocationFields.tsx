import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CitySearch } from '@/components/explore/CitySearch';
import { PositionButton } from '@/components/explore/PositionButton';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatCoordinates, type Coordinates } from '@/domain/business/coordinates';
import type { City } from '@/domain/explore/cities';
import { useLocale } from '@/hooks/core/useLocale';
import type { BusinessFieldsProps } from './businessForm';
import { PinField } from './PinField';
import { TimeZoneField } from './TimeZoneField';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function LocationFields({ form }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isCitySearchOpen, setIsCitySearchOpen] = useState(false);
  const { control } = form;

  function setPin(coordinates: Coordinates): void {
    form.setValue('pin', formatCoordinates(coordinates), USER_EDIT);
  }

  function pinCity(city: City): void {
    setIsCitySearchOpen(false);
    setPin(city);
    if (form.getValues('city').trim() === '') {
      form.setValue('city', city.name[locale], USER_EDIT);
    }
  }

  return (
    <>
      <FormField control={control} name="address">
        {(field) => (
          <TextField {...field} label={t('business.fields.address')} autoCapitalize="words" />
        )}
      </FormField>
      <FormField control={control} name="city">
        {(field) => (
          <TextField {...field} label={t('business.fields.city')} autoCapitalize="words" />
        )}
      </FormField>
      <View className="gap-2">
        <FormField control={control} name="pin">
          {(field) => <PinField {...field} label={t('business.pin.label')} />}
        </FormField>
        <PositionButton onLocate={setPin} />
        <Button
          variant="tinted"
          size="small"
          icon={Search}
          label={t('business.pin.useCity')}
          onPress={() => setIsCitySearchOpen(true)}
        />
      </View>
      <FormField control={control} name="timeZone">
        {(field) => (
          <TimeZoneField
            {...field}
            label={t('business.timeZone.label')}
            hint={t('business.timeZone.hint')}
          />
        )}
      </FormField>
      <Sheet
        isOpen={isCitySearchOpen}
        title={t('business.pin.useCity')}
        onClose={() => setIsCitySearchOpen(false)}>
        <CitySearch initialText={form.getValues('city')} onSelect={pinCity} />
      </Sheet>
    </>
  );
}
