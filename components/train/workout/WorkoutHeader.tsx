import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AutosaveTextField } from '@/components/train/editor/AutosaveTextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { MAX_LOG_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/train/schemas';
import type { ActiveWorkout } from '@/domain/train/workout';
import { updateActiveWorkout } from '@/store/workout';

interface WorkoutHeaderProps {
  workout: ActiveWorkout;
  isFinishing: boolean;
  onFinish(): void;
}

/** Finish is up here, away from the checkboxes and rest controls that a thumb keeps pressing. */
export function WorkoutHeader({ workout, isFinishing, onFinish }: WorkoutHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const title = workout.name.trim() || t('train.workout.defaultName');

  return (
    <View className="min-h-16 flex-row items-center gap-1 pl-2 pr-4">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      <Pressable
        role="button"
        aria-label={`${title}: ${t('train.workout.details')}`}
        onPress={() => setIsEditing(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2 pr-3 active:opacity-70">
        <Text variant="section" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <View>
          <Pencil size={16} color={colors.muted} />
        </View>
      </Pressable>
      <Button
        size="small"
        label={t('train.finish.action')}
        isLoading={isFinishing}
        onPress={onFinish}
      />

      <Sheet
        isOpen={isEditing}
        title={t('train.workout.details')}
        onClose={() => setIsEditing(false)}>
        <AutosaveTextField
          label={t('train.name')}
          maxLength={MAX_LOG_NAME_LENGTH}
          value={workout.name}
          onChange={(name) => updateActiveWorkout(() => ({ name }))}
        />
        <AutosaveTextField
          label={t('train.note')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={workout.note}
          onChange={(note) => updateActiveWorkout(() => ({ note }))}
        />
        <Button label={t('common.done')} onPress={() => setIsEditing(false)} />
      </Sheet>
    </View>
  );
}
