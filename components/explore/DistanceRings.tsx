import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Coordinates } from '@/domain/business/coordinates';
import { DISTANCE_UNITS, toKilometers } from '@/domain/core/units';
import type { Projection } from '@/domain/explore/projection';
import { useProfile } from '@/hooks/auth/useAccount';

/** In the user's unit of distance. */
const RING_DISTANCES = [1, 2, 5, 10, 25, 50];
const MIN_RING_RADIUS = 32;

export function DistanceRings({
  origin,
  projection,
}: {
  origin: Coordinates;
  projection: Projection;
}): ReactNode {
  const { units } = useProfile();
  const { x, y } = projection.toPixel(origin);
  const rings = RING_DISTANCES.map((distance) => ({
    label: `${distance} ${DISTANCE_UNITS[units]}`,
    radius: toKilometers(distance, units) * projection.pixelsPerKm,
  })).filter(({ radius }) => radius >= MIN_RING_RADIUS);

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        {rings.map(({ label, radius }) => (
          <Circle
            key={label}
            cx={x}
            cy={y}
            r={radius}
            fill="none"
            stroke={colors.outline}
            strokeDasharray="2 6"
          />
        ))}
        <Circle cx={x} cy={y} r={14} fill={colors.success} fillOpacity={0.15} />
        <Circle cx={x} cy={y} r={6} fill={colors.success} stroke={colors.white} strokeWidth={2} />
      </Svg>
      {rings.map(({ label, radius }) => (
        <Text
          key={label}
          variant="caption"
          color="muted"
          className="absolute"
          style={{ left: x, top: y - radius }}>
          {label}
        </Text>
      ))}
    </View>
  );
}
