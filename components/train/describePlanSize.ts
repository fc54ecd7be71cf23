import { sumBy } from 'es-toolkit/math';
import type { RoutineExercise } from '@/domain/train/schemas';
import { i18n } from '@/locales/i18n';

/** Returns a text such as "5 exercises · 15 sets". */
export function describePlanSize(plan: RoutineExercise[]): string {
  return [
    i18n.t('train.exerciseCount', { count: plan.length }),
    i18n.t('train.setCount', { count: sumBy(plan, ({ sets }) => sets.length) }),
  ].join(' · ');
}
