import Activity from 'lucide-react-native/icons/activity';
import Basketball from 'lucide-react-native/icons/basketball';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import Football from 'lucide-react-native/icons/football';
import Footprints from 'lucide-react-native/icons/footprints';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Music from 'lucide-react-native/icons/music';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import PersonWalkingStick from 'lucide-react-native/icons/person-walking-stick';
import Swords from 'lucide-react-native/icons/swords';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Weight from 'lucide-react-native/icons/weight';
import type { Sport } from '@/domain/core/sports';
import type { Icon } from './theme';

export const SPORT_ICONS: Record<Sport, Icon> = {
  strength: Dumbbell,
  running: PersonRunning,
  cycling: Bike,
  swimming: PersonSwimming,
  walking: Footprints,
  hiking: PersonWalkingStick,
  rowing: Kayak,
  functional: Weight,
  yoga: Flower,
  pilates: PersonStanding,
  dance: Music,
  boxing: HandFist,
  martialArts: Swords,
  climbing: Mountain,
  padel: TennisBall,
  tennis: TennisBall,
  football: Football,
  basketball: Basketball,
  volleyball: Volleyball,
  skiing: MountainSnow,
  other: Activity,
};
