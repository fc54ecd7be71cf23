import type { User } from '@/domain/auth/schemas';
import { listCatalogueExercises } from '@/domain/train/catalogue';
import { listSetFields } from '@/domain/train/draft';
import { EXERCISE_KINDS, type ExerciseKind } from '@/domain/train/schemas';
import type { ChatMessage } from './model';
import { REFERRAL_MARKER } from './modelOutput';
import { SUMMARY_DAY_COUNT, type UserSummary } from './summary';

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };
const UNIT_NAMES = { metric: 'kilograms and kilometres', imperial: 'pounds and miles' };

const ROUTINE_EXAMPLE = {
  name: 'Full body',
  exercises: [
    { exerciseId: 'squat-barbell', setCount: 3, reps: 8, weightKg: 40 },
    { exerciseId: 'plank', setCount: 2, seconds: 45 },
  ],
};

type ReplyStyle = Pick<User, 'locale' | 'units'>;

export interface CoachRequest extends UserSummary {
  question: string;
}

function describeExerciseKind(kind: ExerciseKind): string {
  const exercises = listCatalogueExercises().filter((exercise) => exercise.kind === kind);
  const exerciseIds = exercises.map(({ id }) => id);
  return `With ${listSetFields(kind).join(' and ')}: ${exerciseIds.join(', ')}`;
}

function buildInstructions({ locale, units }: ReplyStyle): string {
  return [
    'You are a training and nutrition coach in a fitness app. Decline other topics.',
    `The user message is JSON: a question, the user's goals, and their logs of the last ${SUMMARY_DAY_COUNT} days, newest first. Base your advice on it and invent no data.`,
    `Reply in ${LANGUAGE_NAMES[locale]}, using ${UNIT_NAMES[units]}, in plain text without Markdown and at most 150 words.`,
    `If the question concerns an injury, pain, illness, medication, pregnancy or disordered eating, reply only with ${REFERRAL_MARKER}.`,
    'To suggest a routine, end the reply with one fenced JSON block in metric units, like this:',
    `\`\`\`json\n${JSON.stringify(ROUTINE_EXAMPLE)}\n\`\`\``,
    'Omit weightKg if the logs do not suggest one. Use only these values of exerciseId.',
    ...EXERCISE_KINDS.map(describeExerciseKind),
  ].join('\n');
}

export function buildPrompt(request: CoachRequest, style: ReplyStyle): ChatMessage[] {
  return [
    { role: 'system', content: buildInstructions(style) },
    { role: 'user', content: JSON.stringify(request) },
  ];
}
