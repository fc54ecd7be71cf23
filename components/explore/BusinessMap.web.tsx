import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { fitRegion } from '@/domain/explore/mapRegion';
import { createProjection } from '@/domain/explore/projection';
import type { BusinessMapProps } from './BusinessMap.types';
import { DistanceRings } from './DistanceRings';

const MARKER_SIZE = 44;
/** With more markers their names would overlap, so only the selected one is named. */
const MAX_NAMED_MARKERS = 8;

export function isMapAvailable(): boolean {
  return true;
}

/** A browser has no map tiles, so the markers are plotted over distance rings around the origin. */
export function BusinessMap({
  origin,
  businesses,
  selectedId,
  onSelect,
}: BusinessMapProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const projection =
    size && createProjection(fitRegion(origin, businesses), size.width, size.height);

  return (
    <View className="flex-1 bg-surface" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {projection && <DistanceRings origin={origin} projection={projection} />}
      {projection &&
        businesses.map((business) => {
          const { x, y } = projection.toPixel(business);
          const isSelected = business.id === selectedId;
          return (
            <Pressable
              key={business.id}
              role="button"
              aria-label={business.name}
              onPress={() => onSelect(business.id)}
              style={{ left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE }}
              className={`absolute h-11 w-11 items-center justify-end active:opacity-70 ${isSelected ? 'z-10' : ''}`}>
              <MapPin
                size={isSelected ? MARKER_SIZE : 34}
                strokeWidth={1.5}
                color={colors.white}
                fill={isSelected ? colors.brand : colors.ink}
              />
              {(isSelected || businesses.length <= MAX_NAMED_MARKERS) && (
                <View className="pointer-events-none absolute top-11 w-28">
                  <Text
                    variant="captionStrong"
                    color={isSelected ? 'brand' : 'ink'}
                    numberOfLines={2}
                    className="text-center">
                    {business.name}
                  </Text>
                </View>
              )}
            </Pressable>
          );
        })}
    </View>
  );
}
