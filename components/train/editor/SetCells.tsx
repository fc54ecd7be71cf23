import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatSet } from '@/components/train/formatSet';
import { SET_TYPE_COLORS } from '@/components/train/setTypeColors';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Formatter } from '@/domain/core/formatter';
import type { PlannedSet } from '@/domain/train/schemas';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { getSetName } from './setTexts';

interface SetCellProps {
  resolvedSet: ResolvedSet;
  onPress(): void;
}

export function SetNumberButton({ resolvedSet, onPress }: SetCellProps): ReactNode {
  const { t } = useTranslation();
  const { set, setNumber } = resolvedSet;
  return (
    <Pressable
      role="button"
      aria-label={t('common.optionsFor', { name: getSetName(resolvedSet) })}
      onPress={() => onPress()}
      className="min-h-11 w-11 items-center justify-center rounded-thumbnail active:bg-track">
      <Text variant="strong" color={SET_TYPE_COLORS[set.type]} maxFontSizeMultiplier={1.2}>
        {set.type === 'normal' ? setNumber : t(`train.setTypeSymbols.${set.type}`)}
      </Text>
      {set.rpe !== null && (
        <Text variant="tab" color="muted" maxFontSizeMultiplier={1.2}>
          {t('train.sets.rpeValue', { rpe: set.rpe })}
        </Text>
      )}
    </Pressable>
  );
}

export function SetCheckbox({
  resolvedSet,
  isRecord,
  onPress,
}: SetCellProps & { isRecord: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompleted } = resolvedSet.set;
  const setName = getSetName(resolvedSet);
  const completedSurface = isRecord ? 'border-warning bg-warning' : 'border-success bg-success';
  const surface = isCompleted ? completedSurface : 'border-outline bg-white';
  const StateIcon = isRecord ? Trophy : Check;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isCompleted}
      aria-label={isRecord ? t('train.sets.record', { setName }) : setName}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-60">
      <View className={`h-9 w-9 items-center justify-center rounded-thumbnail border ${surface}`}>
        <StateIcon
          size={20}
          strokeWidth={2.5}
          color={isCompleted ? colors.white : colors.outline}
        />
      </View>
    </Pressable>
  );
}

interface PreviousSetCellProps {
  previousSet: PlannedSet | null;
  formatter: Formatter;
  /** Null makes the cell read-only. */
  onCopy: ((previousSet: PlannedSet) => void) | null;
}

export function PreviousSetCell({
  previousSet,
  formatter,
  onCopy,
}: PreviousSetCellProps): ReactNode {
  const { t } = useTranslation();
  const text = previousSet ? formatSet(previousSet, formatter) : '–';
  return (
    <Pressable
      role="button"
      aria-label={previousSet ? t('train.sets.copyPrevious', { text }) : t('train.sets.noPrevious')}
      disabled={!previousSet || !onCopy}
      onPress={() => previousSet && onCopy?.(previousSet)}
      className="min-h-11 flex-[1.4] justify-center active:opacity-60">
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} className="text-center">
        {text}
      </Text>
    </Pressable>
  );
}
