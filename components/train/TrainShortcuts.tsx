import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const SHORTCUTS = [
  { screen: 'History', icon: CalendarDays },
  { screen: 'Progress', icon: ChartColumn },
  { screen: 'Exercises', icon: Dumbbell },
  { screen: 'ActivityEditor', icon: Footprints },
] as const;

export function TrainShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row">
      {SHORTCUTS.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          className="flex-1 items-center gap-1.5">
          <IconTile icon={icon} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="text-center">
            {t(`train.shortcuts.${screen}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
