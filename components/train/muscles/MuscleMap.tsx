import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { MuscleSetCount } from '@/domain/activity/totals';
import { BodyFigure, FIGURE_HEIGHT, FIGURE_WIDTH, type BodySide } from './BodyFigure';

const SIDES: BodySide[] = ['front', 'back'];
const VIEW_BOX = `${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;

interface MuscleMapProps {
  muscleCounts: MuscleSetCount[];
  height: number;
}

/** Shades each muscle by its set count, relative to the most trained one. It is decorative. */
export function MuscleMap({ muscleCounts, height }: MuscleMapProps): ReactNode {
  const maxSetCount = Math.max(...muscleCounts.map(({ setCount }) => setCount));
  const intensities = Object.fromEntries(
    muscleCounts.map(({ muscle, setCount }) => [muscle, setCount / maxSetCount])
  );
  const width = (height * FIGURE_WIDTH) / FIGURE_HEIGHT;

  return (
    <View aria-hidden className="flex-row justify-evenly">
      {SIDES.map((side) => (
        <Svg key={side} width={width} height={height} viewBox={VIEW_BOX}>
          <BodyFigure side={side} intensities={intensities} />
        </Svg>
      ))}
    </View>
  );
}
