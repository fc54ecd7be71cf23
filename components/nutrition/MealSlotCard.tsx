import Apple from 'lucide-react-native/icons/apple';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedList } from '@/components/ui/DividedList';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { MealEntry, MealSlot } from '@/domain/nutrition/schemas';

const SLOT_ICONS = { breakfast: Coffee, lunch: Utensils, dinner: Soup, snack: Apple };

function MealEntryRow({ entry, onPress }: { entry: MealEntry; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="min-h-12 flex-row items-center gap-3 px-1 py-2">
      <Text variant="labelStrong" numberOfLines={2} className="flex-1">
        {entry.foodName}
      </Text>
      <Text variant="label" color="muted">
        {t('nutrition.grams', { grams: entry.grams })}
      </Text>
      <Text variant="label" className="min-w-16 text-right">
        {t('nutrition.kcal', { kcal: sumNutrients([entry]).kcal })}
      </Text>
    </Touchable>
  );
}

interface MealSlotCardProps {
  slot: MealSlot;
  entries: MealEntry[];
  onAdd(): void;
  onEdit(entry: MealEntry): void;
}

export function MealSlotCard({ slot, entries, onAdd, onEdit }: MealSlotCardProps): ReactNode {
  const { t } = useTranslation();
  const { kcal } = sumNutrients(entries);
  return (
    <View className="rounded-control border border-line px-3">
      <DividedList>
        <View className="flex-row items-center gap-3 py-3">
          <IconTile icon={SLOT_ICONS[slot]} />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="strong">
              {t(`nutrition.slots.${slot}`)}
            </Text>
            <Text variant="label" color="muted">
              {entries.length > 0 ? t('nutrition.kcal', { kcal }) : t('nutrition.day.emptySlot')}
            </Text>
          </View>
          <IconButton
            icon={Plus}
            variant="filled"
            label={t(`nutrition.addTo.${slot}`)}
            onPress={onAdd}
          />
        </View>
        {entries.map((entry) => (
          <MealEntryRow key={entry.id} entry={entry} onPress={() => onEdit(entry)} />
        ))}
      </DividedList>
    </View>
  );
}
