import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/components/ui/theme';

const TRACK_RADII = [140, 168, 196, 224];

/** A square canvas with concentric track lanes behind its content. */
function ArtworkCanvas({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-180 -226 360 452">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {TRACK_RADII.map((radius, index) => (
          <Circle key={radius} r={radius} stroke={colors.white} opacity={0.16 - index * 0.04} />
        ))}
        {children}
      </G>
    </Svg>
  );
}

function BarbellPlates(): ReactNode {
  return (
    <G fill={colors.white} stroke={colors.ink} strokeWidth={4}>
      <Rect x={58} y={-16} width={14} height={32} rx={5} />
      <Rect x={72} y={-72} width={28} height={144} rx={11} />
      <Rect x={100} y={-54} width={24} height={108} rx={10} />
      <Rect x={124} y={-34} width={18} height={68} rx={8} />
    </G>
  );
}

export function TrainArtwork(): ReactNode {
  return (
    <ArtworkCanvas>
      <Circle r={112} fill={colors.brand} />
      <Path d="M-112 0A112 112 0 0 0 112 0Z" fill={colors.brandDeep} transform="rotate(-18)" />
      <G transform="rotate(-18)">
        <Rect x={-160} y={-6} width={320} height={12} rx={6} fill={colors.white} />
        <BarbellPlates />
        <G transform="scale(-1 1)">
          <BarbellPlates />
        </G>
      </G>
      <Circle cx={66} cy={104} r={30} fill={colors.white} stroke={colors.ink} strokeWidth={6} />
      <Path d="m54 105 9 9 16-19" stroke={colors.brand} strokeWidth={6} />
    </ArtworkCanvas>
  );
}

export function BookArtwork(): ReactNode {
  return (
    <ArtworkCanvas>
      <G stroke={colors.white} strokeWidth={3}>
        <Path d="M-78-40H78L108 26H-108Z" fill={colors.brandDeep} />
        <Path d="M-108 26H108L152 124H-152Z" fill={colors.brand} />
        <Path d="M-58-40-114 124M58-40 114 124M-98 78H98M0-14V78" />
      </G>
      <Rect x={-124} y={-12} width={248} height={38} fill={colors.ink} opacity={0.55} />
      <Path
        d="M-124 7H124"
        stroke={colors.white}
        strokeWidth={38}
        strokeDasharray="1 8"
        strokeLinecap="butt"
        opacity={0.6}
      />
      <Path d="M-124 28V-12H124V28" stroke={colors.white} strokeWidth={6} />
      <Path
        d="M-56 100C-50-30-16-108 44-116"
        stroke={colors.white}
        strokeWidth={5}
        strokeDasharray="0.1 14"
      />
      <Circle cx={82} cy={-112} r={28} fill={colors.white} />
      <Path d="M64-132q20 18 2 42M101-131q-18 20 0 38" stroke={colors.brand} strokeWidth={3} />
    </ArtworkCanvas>
  );
}

const PROGRESS_RINGS = [
  { radius: 106, ratio: 0.82, color: colors.brand },
  { radius: 77, ratio: 0.64, color: colors.white },
];

export function ProgressArtwork(): ReactNode {
  return (
    <ArtworkCanvas>
      {PROGRESS_RINGS.map(({ radius, ratio, color }) => (
        <G key={radius} stroke={color} strokeWidth={22} transform="rotate(-90)">
          <Circle r={radius} opacity={0.16} />
          <Circle
            r={radius}
            strokeDasharray={[2 * Math.PI * radius * ratio, 2 * Math.PI * radius]}
          />
        </G>
      ))}
      <Path d="M-32 18-10-4 4 10 32-18M12-18H32V2" stroke={colors.white} strokeWidth={8} />
      <Path
        d="M84-156h52a20 20 0 0 1 20 20v12a20 20 0 0 1-20 20H104L84-88v-16a20 20 0 0 1-20-20v-12a20 20 0 0 1 20-20Z"
        fill={colors.white}
        stroke={colors.ink}
        strokeWidth={6}
      />
      {[90, 110, 130].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={-130} r={5} fill={colors.brand} />
      ))}
    </ArtworkCanvas>
  );
}
