import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/components/ui/theme';
import type { SessionBlock } from '@/domain/catalogue/dayLayout';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental, needsSubstitute } from '@/domain/catalogue/sessions';
import { useFormatter } from '@/hooks/core/useFormatter';

export const HOUR_HEIGHT = 60;
const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
const MIN_MINUTES_FOR_THIRD_LINE = 60;

interface SessionGridBlockProps {
  block: SessionBlock;
  firstHour: number;
  timeZone: string;
  onPress(): void;
}

function getTone(session: Session): Tone {
  if (session.status === 'cancelled') return 'neutral';
  if (needsSubstitute(session)) return 'warning';
  return isRental(session) ? 'success' : 'brand';
}

export function SessionGridBlock({
  block,
  firstHour,
  timeZone,
  onPress,
}: SessionGridBlockProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const { session, startMinute, endMinute, laneIndex, laneCount } = block;
  const tone = TONES[getTone(session)];
  const isCancelled = session.status === 'cancelled';
  const isUnstaffed = needsSubstitute(session);
  const occupancy = isRental(session) ? null : `${session.bookedCount}/${session.capacity}`;
  const status = isCancelled ? t('catalogue.session.cancelled') : occupancy;
  const instructor = isUnstaffed ? t('catalogue.session.needsSubstitute') : session.instructorName;
  const hasThirdLine = endMinute - startMinute >= MIN_MINUTES_FOR_THIRD_LINE;
  // In a shared column, the name wraps instead of the time and the instructor being shown.
  const isNarrow = laneCount > 1;
  const time = !isNarrow && formatTime(session.startsAt, timeZone);
  const labelParts = [session.name, formatDateTime(session.startsAt, timeZone), status, instructor];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="absolute p-px active:opacity-70"
      style={{
        top: (startMinute - firstHour * 60) * MINUTE_HEIGHT,
        height: (endMinute - startMinute) * MINUTE_HEIGHT,
        left: `${(laneIndex / laneCount) * 100}%`,
        width: `${100 / laneCount}%`,
      }}>
      <View
        className={`flex-1 overflow-hidden rounded-md border-l-[3px] py-1 pl-1 ${tone.background}`}
        style={{ borderLeftColor: tone.color }}>
        <View className="flex-row items-center gap-1">
          {isUnstaffed && <TriangleAlert size={12} color={tone.color} />}
          <Text
            variant="captionStrong"
            numberOfLines={isNarrow && hasThirdLine ? 2 : 1}
            className={`shrink ${isCancelled ? 'line-through' : ''}`}>
            {session.name}
          </Text>
        </View>
        <Text variant="caption" color={tone.text} numberOfLines={1}>
          {[time, status].filter(Boolean).join(' · ')}
        </Text>
        {instructor !== null && hasThirdLine && !isNarrow && (
          <Text variant="caption" numberOfLines={1}>
            {instructor}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
