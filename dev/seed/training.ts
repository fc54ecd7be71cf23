import { createLogs, createRoutine } from '@/dev/fixtures/train';
import { buildTrainingHistory } from '@/dev/fixtures/trainingHistory';
import { buildProgramExercises, TRAINING_PROGRAM } from '@/dev/fixtures/trainingProgram';
import type { Ports } from '@/functions/core/ports';
import { TEST_LOGINS } from './logins';

/** About six months of training. */
const LOG_COUNT = 125;

export async function seedTraining(ports: Ports): Promise<void> {
  const { userId } = TEST_LOGINS.member;
  for (const day of TRAINING_PROGRAM) {
    const exercises = buildProgramExercises(day, 1);
    await createRoutine(ports, userId, { name: day.name, weekdays: day.weekdays, exercises });
  }
  await createLogs(ports, userId, buildTrainingHistory(LOG_COUNT, ports.clock.now()));
}
