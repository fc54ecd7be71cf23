import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCoachTip } from '@/hooks/coach/useCoachTip';

export function CoachTip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tip = useCoachTip();
  if (!tip) return null;

  const { kind, ...params } = tip;
  return (
    <Section
      title={t('coach.tipTitle')}
      link={{
        label: t('coach.openChat'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Coach' }),
      }}>
      <Row
        leading={<IconTile icon={Lightbulb} />}
        title={t(`coach.tips.${kind}.title`, params)}
        subtitle={t(`coach.tips.${kind}.message`)}
      />
    </Section>
  );
}
