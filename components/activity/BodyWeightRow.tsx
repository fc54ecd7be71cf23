import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useWeightEntries } from '@/hooks/nutrition/useWeightEntries';

/** Shows the latest body weight, and opens its chart. */
export function BodyWeightRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWeight } = useFormatter();
  const latestEntry = useWeightEntries().data?.[0];

  return (
    <Row
      title={t('activity.progress.bodyWeight')}
      subtitle={
        latestEntry
          ? `${formatWeight(latestEntry.kg)} · ${formatDate(latestEntry.date)}`
          : t('nutrition.weight.empty.title')
      }
      leading={<IconTile icon={Scale} />}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
