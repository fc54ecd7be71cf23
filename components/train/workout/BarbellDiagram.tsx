import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { WEIGHT_UNITS, type UnitSystem } from '@/domain/core/units';
import { PLATE_WEIGHTS, type BarbellLoad } from '@/domain/train/plates';
import { useFormatter } from '@/hooks/core/useFormatter';

const MIN_PLATE_HEIGHT = 32;
const MAX_PLATE_HEIGHT = 96;

/** Draws one sleeve of the loaded bar, and says in words what goes on it. */
export function BarbellDiagram({
  load,
  units,
}: {
  load: BarbellLoad;
  units: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { plates, loadedWeight, missingWeight } = load;
  const unit = WEIGHT_UNITS[units];

  function renderPlate(weight: number, index: number): ReactNode {
    const sizeRatio = weight / Math.max(...PLATE_WEIGHTS[units]);
    return (
      <View
        key={index}
        className="ml-0.5 w-8 shrink items-center justify-center rounded-md bg-brand"
        style={{ height: MIN_PLATE_HEIGHT + (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * sizeRatio }}>
        <Text variant="captionStrong" color="white" allowFontScaling={false} numberOfLines={1}>
          {formatNumber(weight)}
        </Text>
      </View>
    );
  }

  return (
    <View className="gap-2 rounded-control bg-surface p-4">
      <View aria-hidden className="flex-row items-center" style={{ height: MAX_PLATE_HEIGHT }}>
        <View className="h-2.5 w-10 bg-outline" />
        <View className="h-8 w-2.5 rounded-sm bg-muted" />
        {plates.map(renderPlate)}
        <View className="ml-0.5 h-4 min-w-3 flex-1 rounded-r-sm bg-outline" />
      </View>
      <Text variant="labelStrong" aria-live="polite" className="text-center">
        {plates.length > 0
          ? t('train.plates.eachSide', { plates: plates.map(formatNumber).join(' + '), unit })
          : t('train.plates.noPlates')}
      </Text>
      {missingWeight !== 0 && (
        <Text variant="caption" color="warning" className="text-center">
          {t('train.plates.closest', { weight: loadedWeight, unit })}
        </Text>
      )}
    </View>
  );
}
