import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/core/useLocale';
import { useExploreStore } from '@/store/explore';
import { OriginPicker } from './OriginPicker';

export function OriginButton(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const city = useExploreStore((state) => state.city);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-full border border-outline bg-surface px-4">
        <MapPin size={18} color={colors.brandText} />
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {city
            ? t('explore.origin.nearCity', { city: city.name[locale] })
            : t('explore.origin.nearYou')}
        </Text>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('explore.origin.title')} onClose={() => setIsOpen(false)}>
        <OriginPicker onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
