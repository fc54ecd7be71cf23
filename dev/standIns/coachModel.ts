import { meanBy, sumBy } from 'es-toolkit/math';
import type { Locale } from '@/domain/core/locale';
import { normalizeText } from '@/domain/core/text';
import type { CoachModel } from '@/functions/coach/model';
import type { CoachRequest } from '@/functions/coach/prompt';
import { i18n } from '@/locales/i18n';
import texts from './coachTexts.json';

const ROUTINE_TOPIC = /routine|rutina|program|\bplan\b/;
const NUTRITION_TOPIC = /\beat|food|meal|protein|calori|kcal|macro|diet|nutri|com(er|ida|iendo)/;

const ROUTINE_EXERCISES = [
  { exerciseId: 'goblet-squat-dumbbell', setCount: 3, reps: 10 },
  { exerciseId: 'push-up', setCount: 3, reps: 10 },
  { exerciseId: 'one-arm-row-dumbbell', setCount: 3, reps: 12 },
  { exerciseId: 'plank', setCount: 2, seconds: 45 },
];

function formatText(locale: Locale, key: keyof typeof texts.en, params: object = {}): string {
  return i18n.services.interpolator.interpolate(texts[locale][key], params, locale, {});
}

function suggestRoutine(locale: Locale): string {
  const routine = { name: formatText(locale, 'routineName'), exercises: ROUTINE_EXERCISES };
  return `${formatText(locale, 'routine')}\n\`\`\`json\n${JSON.stringify(routine)}\n\`\`\``;
}

function reviewNutrition(locale: Locale, { dailyNutrition, goals }: CoachRequest): string {
  if (dailyNutrition.length === 0) return formatText(locale, 'noMeals');
  const review = formatText(locale, 'nutrition', {
    kcal: Math.round(meanBy(dailyNutrition, (day) => day.kcal)),
    proteinG: Math.round(meanBy(dailyNutrition, (day) => day.proteinG)),
  });
  return goals ? `${formatText(locale, 'goals', goals)} ${review}` : review;
}

function reviewTraining(locale: Locale, { workouts }: CoachRequest): string {
  if (workouts.length === 0) return formatText(locale, 'noWorkouts');
  return formatText(locale, 'training', {
    workoutCount: workouts.length,
    minutes: sumBy(workouts, (workout) => workout.durationMin),
  });
}

/** Not a language model: it fills one of a few fixed replies from the prompt's data. */
export const localCoachModel: CoachModel = {
  async completeChat([instructions, userMessage]) {
    const locale = instructions?.content.includes('Reply in Spanish') ? 'es' : 'en';
    const request = JSON.parse(userMessage?.content ?? '') as CoachRequest;
    const question = normalizeText(request.question);
    if (NUTRITION_TOPIC.test(question)) return reviewNutrition(locale, request);
    if (ROUTINE_TOPIC.test(question)) return suggestRoutine(locale);
    return reviewTraining(locale, request);
  },
};
