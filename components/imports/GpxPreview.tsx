import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteOutline } from '@/components/activity/RouteOutline';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { SelectField } from '@/components/ui/SelectField';
import { StatCard } from '@/components/ui/StatCard';
import { formatClock } from '@/domain/core/duration';
import { SPORTS, type Sport } from '@/domain/core/sports';
import type { ImportedLog } from '@/domain/imports/history/importedLog';
import type { HistoryImportPlan } from '@/domain/imports/history/planImport';
import { useFormatter } from '@/hooks/core/useFormatter';
import { LogImportPage } from './LogImportPage';
import type { PreviewProps } from './PreviewPage';

export function GpxPreview({
  fileName,
  content: log,
  ...pageProps
}: PreviewProps<ImportedLog, HistoryImportPlan>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const [sport, setSport] = useState<Sport | undefined>(
    log.sportType === 'other' ? undefined : log.sportType
  );
  const logs = useMemo(() => [{ ...log, sportType: sport ?? log.sportType }], [log, sport]);

  return (
    <LogImportPage {...pageProps} logs={logs} isFinal={sport !== undefined}>
      {(plan) => (
        <>
          <HeroCard
            label={log.name ?? fileName}
            figure={formatDistance(log.distanceKm ?? 0)}
            caption={formatDate(log.date)}
          />
          {plan.knownLogCount > 0 && <Banner message={t('imports.history.known', { count: 1 })} />}
          <SelectField
            label={t('imports.gpx.sport')}
            options={SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
            value={sport}
            onChange={setSport}
          />
          <View className="flex-row gap-3">
            <StatCard label={t('imports.gpx.elapsed')} value={formatClock(log.durationSeconds)} />
            <StatCard label={t('imports.gpx.moving')} value={formatClock(log.movingSeconds ?? 0)} />
          </View>
          {log.routeOutline !== null && <RouteOutline points={log.routeOutline} />}
        </>
      )}
    </LogImportPage>
  );
}
