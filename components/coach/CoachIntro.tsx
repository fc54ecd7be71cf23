import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';

const STARTERS = [
  { topic: 'progress', icon: TrendingUp },
  { topic: 'routine', icon: Dumbbell },
  { topic: 'nutrition', icon: Apple },
] as const;

interface CoachIntroProps {
  /** Hides the starter questions, since sending one would replace the draft. */
  hasDraft: boolean;
  onAsk(question: string): void;
}

export function CoachIntro({ hasDraft, onAsk }: CoachIntroProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={MessageCircle}
        title={t('coach.intro.title')}
        message={t('coach.intro.message')}
      />
      {!hasDraft && (
        <View className="gap-3 px-4">
          {STARTERS.map(({ topic, icon }) => {
            const question = t(`coach.starters.${topic}`);
            return (
              <Row
                key={topic}
                title={question}
                leading={<IconTile icon={icon} />}
                onPress={() => onAsk(question)}
              />
            );
          })}
        </View>
      )}
    </ScrollView>
  );
}
