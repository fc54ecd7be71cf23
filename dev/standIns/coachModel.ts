import type { CoachModel } from '@/functions/coach/model';

export const localCoachModel: CoachModel | null = null;
