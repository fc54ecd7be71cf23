import type { RecordDraft } from '@/domain/sync/schemas';
import type { WeightEntry } from './schemas';

export type WeightValues = Pick<WeightEntry, 'date' | 'kg'>;

/** The ID is derived from the date, so that a day has one entry even across offline devices. */
export function buildWeightEntry(
  userId: string,
  { date, kg }: WeightValues
): RecordDraft<WeightEntry> {
  return { id: `${userId}_${date}`, date, kg };
}
