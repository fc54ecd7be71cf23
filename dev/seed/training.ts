import { createLogs, createRoutine } from '@/dev/fixtures/train';
import { buildTrainingHistory } from '@/dev/fixtures/trainingHistory';
import { buildProgramExercises, TRAINING_PROGRAM } from '@/dev/fixtures/trainingProgram';
import type { Ports } from '@/functions/core/ports';
import { TEST_LOGINS } from './logins';

/** About six months of training. */
const LOG_COUNT = 125;

export async function seedTraining(ports: Ports): Promise<void> {
  const { userId } = TEST_LOGINS.member;
  const routines = await Promise.all(
    TRAINING_PROGRAM.map((day) => {
      const exercises = buildProgramExercises(day, 1);
      return createRoutine(ports, userId, { name: day.name, weekdays: day.weekdays, exercises });
    })
  );
  const logs = buildTrainingHistory(LOG_COUNT, ports.clock.now()).map((log) => ({
    ...log,
    routineId: routines.find((routine) => routine.name === log.name)?.id ?? null,
  }));
  await createLogs(ports, userId, logs);
}
