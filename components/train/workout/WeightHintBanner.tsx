import Equal from 'lucide-react-native/icons/equal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { UnitSystem } from '@/domain/core/units';
import type { DraftEdit, DraftExercise } from '@/domain/train/draft';
import { updateSet } from '@/domain/train/editing';
import { getWeightHint, listHintedSetKeys } from '@/domain/train/progression';
import type { LoggedSet } from '@/domain/train/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

interface WeightHintBannerProps {
  exercise: DraftExercise;
  previousSets: LoggedSet[];
  units: UnitSystem;
  onEdit(edit: DraftEdit): void;
}

/** Keeps its height once it has been applied, so that the sets do not move under a thumb. */
export function WeightHintBanner({
  exercise,
  previousSets,
  units,
  onEdit,
}: WeightHintBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter(units);
  const hint = getWeightHint(exercise, previousSets, units);
  if (!hint) return null;

  const { weightKg } = hint;
  const weight = formatWeight(weightKg);
  const setKeys = listHintedSetKeys(exercise, previousSets, hint);
  const isIncrease = hint.reason === 'targetReached';
  const HintIcon = isIncrease ? TrendingUp : Equal;

  function applyHint(): void {
    for (const setKey of setKeys) {
      onEdit(updateSet({ exerciseKey: exercise.key, setKey }, { weightKg }));
    }
  }

  return (
    <View className="mx-3 mb-2 flex-row items-center gap-2.5 rounded-thumbnail bg-track pl-3">
      <View>
        <HintIcon size={18} color={isIncrease ? colors.success : colors.muted} />
      </View>
      <View className="flex-1 py-2">
        <Text variant="labelStrong">
          {t(isIncrease ? 'train.hint.increase' : 'train.hint.hold', { weight })}
        </Text>
        <Text variant="caption" color="muted">
          {t(`train.hint.${hint.reason}`, {
            completedRepCount: hint.completedRepCount,
            targetRepCount: hint.targetRepCount,
            weight: formatWeight(hint.previousWeightKg),
          })}
        </Text>
      </View>
      <View className="min-w-[72px] items-end">
        {setKeys.length > 0 && (
          <Button
            variant="plain"
            size="small"
            label={t('train.hint.use')}
            accessibilityLabel={t('train.hint.useWeight', { weight })}
            onPress={applyHint}
          />
        )}
      </View>
    </View>
  );
}
