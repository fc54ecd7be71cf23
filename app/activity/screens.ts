import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { ActivityEditorScreen } from './ActivityEditorScreen';
import { ExerciseDetailScreen } from './ExerciseDetailScreen';
import { HistoryScreen } from './HistoryScreen';
import { LogDetailScreen } from './LogDetailScreen';
import type { ActivityParams } from './params';
import { ProgressScreen } from './ProgressScreen';

export const activityScreens: ScreenDefinitions<ActivityParams> = {
  History: { component: HistoryScreen, path: 'history' },
  LogDetail: { component: LogDetailScreen, path: 'history/:logId' },
  ActivityEditor: { component: ActivityEditorScreen, path: 'activity' },
  Progress: { component: ProgressScreen, path: 'progress' },
  ExerciseDetail: { component: ExerciseDetailScreen, path: 'progress/:exerciseId' },
};
