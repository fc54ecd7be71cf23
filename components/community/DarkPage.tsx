import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';

interface DarkPageProps {
  /** Shown to the left of the close button. */
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of a full-screen image. */
export function DarkPage({ header, children }: DarkPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ink"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <View className="w-full max-w-page flex-1 self-center">
        <View className="min-h-16 flex-row items-center justify-end gap-2 pl-4 pr-2">
          {header}
          <IconButton
            icon={X}
            variant="onDark"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
        {children}
      </View>
    </View>
  );
}
