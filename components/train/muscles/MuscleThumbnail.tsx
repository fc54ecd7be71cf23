import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { IconTile } from '@/components/ui/IconTile';
import type { Muscle } from '@/domain/train/schemas';
import { BodyFigure, type BodySide } from './BodyFigure';

/** A square of the figure, in its SVG units. */
interface Crop {
  side: BodySide;
  top: number;
  size: number;
}

const UPPER_FRONT: Crop = { side: 'front', top: 14, size: 76 };
const UPPER_BACK: Crop = { side: 'back', top: 14, size: 76 };

const CROPS: Record<Exclude<Muscle, 'cardio' | 'other'>, Crop> = {
  chest: UPPER_FRONT,
  shoulders: UPPER_FRONT,
  biceps: UPPER_FRONT,
  traps: UPPER_BACK,
  upperBack: UPPER_BACK,
  lats: UPPER_BACK,
  triceps: UPPER_BACK,
  forearms: { side: 'front', top: 26, size: 92 },
  core: { side: 'front', top: 36, size: 76 },
  lowerBack: { side: 'back', top: 44, size: 70 },
  glutes: { side: 'back', top: 72, size: 60 },
  quadriceps: { side: 'front', top: 88, size: 62 },
  adductors: { side: 'front', top: 88, size: 62 },
  hamstrings: { side: 'back', top: 94, size: 62 },
  calves: { side: 'back', top: 134, size: 60 },
  fullBody: { side: 'front', top: 0, size: 120 },
};

/** The picture of an exercise: a close-up of its primary `muscle`. */
export const MuscleThumbnail = memo(function MuscleThumbnail({
  muscle = 'other',
}: {
  muscle: Muscle | undefined;
}): ReactNode {
  if (muscle === 'cardio') return <IconTile icon={HeartPulse} />;
  if (muscle === 'other') return <IconTile icon={Dumbbell} />;

  const { side, top, size } = CROPS[muscle];
  return (
    <View aria-hidden className="h-11 w-11 overflow-hidden rounded-thumbnail bg-surface">
      <Svg width="100%" height="100%" viewBox={`${-size / 2} ${top} ${size} ${size}`}>
        <BodyFigure side={side} intensities={{ [muscle]: 1 }} />
      </Svg>
    </View>
  );
});
