import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import bodyPaths from '@/assets/bodyPaths.json';
import { colors } from '@/components/ui/theme';
import type { Muscle } from '@/domain/train/schemas';

/** The size of the figure in SVG units. It is centred on x = 0. */
export const FIGURE_WIDTH = 96;
export const FIGURE_HEIGHT = 200;

/** The paths describe one half of the body, which is drawn again mirrored. */
const HALF_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];
const UNTRAINED_OPACITY = 0.3;
const MIN_TRAINED_OPACITY = 0.2;

export type BodySide = 'front' | 'back';

/** How much each muscle is trained, from 0 to 1. */
type MuscleIntensities = Partial<Record<Muscle, number>>;

interface BodyFigureProps {
  side: BodySide;
  intensities: MuscleIntensities;
}

function getMuscleFill(intensity: number): { fill: string; fillOpacity: number } {
  if (intensity === 0) return { fill: colors.outline, fillOpacity: UNTRAINED_OPACITY };
  return { fill: colors.brand, fillOpacity: Math.max(MIN_TRAINED_OPACITY, intensity) };
}

/** One side of the body with its trained muscles shaded. Render it inside an `Svg`. */
export function BodyFigure({ side, intensities }: BodyFigureProps): ReactNode {
  const musclePaths = Object.entries(bodyPaths[side]).map(([muscle, path]) => {
    const intensity = Math.max(intensities[muscle as Muscle] ?? 0, intensities.fullBody ?? 0);
    return <Path key={muscle} d={path} {...getMuscleFill(intensity)} />;
  });

  return HALF_TRANSFORMS.map((transform) => (
    <G key={transform} transform={transform}>
      <Path d={bodyPaths.silhouette} fill={colors.line} />
      {musclePaths}
    </G>
  ));
}
