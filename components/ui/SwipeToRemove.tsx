import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from './theme';

const REMOVAL_DISTANCE = 120;
/** Larger than a slip of the thumb during a tap on a control inside the row. */
const ACTIVATION_DISTANCE = 20;

interface SwipeToRemoveProps {
  isEnabled: boolean;
  onRemove(): void;
  /** Must have an opaque background. */
  children: ReactNode;
}

function renderBackground(): ReactNode {
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-brand pr-5">
      <Trash size={20} color={colors.white} />
    </View>
  );
}

/** Calls `onRemove` after a swipe to the left. Also offer the action without a gesture. */
export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <ReanimatedSwipeable
      enabled={isEnabled}
      rightThreshold={REMOVAL_DISTANCE}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      // A swipe to the right is left to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpen={onRemove}>
      {children}
    </ReanimatedSwipeable>
  );
}
