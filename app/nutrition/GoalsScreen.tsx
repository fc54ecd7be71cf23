import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { GoalSummary } from '@/components/nutrition/GoalSummary';
import { WeightRow } from '@/components/nutrition/WeightRow';
import { WeightSheet } from '@/components/nutrition/WeightSheet';
import { WeightTrend } from '@/components/nutrition/WeightTrend';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import type { WeightEntry } from '@/domain/nutrition/schemas';
import { useWeightEntries } from '@/hooks/nutrition/useWeightEntries';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const weights = useWeightEntries();
  const [sheet, setSheet] = useState<{ entry: WeightEntry | null } | null>(null);
  const entries = weights.data ?? [];

  return (
    <Page
      layout="fill"
      title={t('nutrition.goals.title')}
      footer={
        <Button label={t('nutrition.weight.log')} onPress={() => setSheet({ entry: null })} />
      }>
      <List
        source={weights}
        header={
          <>
            <DownloadFailureBanner />
            <GoalSummary
              latestWeightKg={entries[0]?.kg}
              onEdit={() => navigation.navigate('GoalEditor')}
            />
            {entries.length > 0 && (
              <Section title={t('nutrition.weight.title')}>
                <WeightTrend entries={entries} />
              </Section>
            )}
          </>
        }
        renderItem={(entry, index) => (
          <WeightRow
            entry={entry}
            previousEntry={entries[index + 1]}
            onPress={() => setSheet({ entry })}
          />
        )}
        empty={{
          icon: Scale,
          title: t('nutrition.weight.empty.title'),
          message: t('nutrition.weight.empty.message'),
        }}
      />
      {sheet && <WeightSheet entry={sheet.entry} onClose={() => setSheet(null)} />}
    </Page>
  );
}
