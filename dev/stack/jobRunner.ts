import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@/domain/core/time';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { jobs } from '@/functions/registry';

async function repeatJob(job: Job, ports: Ports): Promise<never> {
  while (true) {
    await job.run(ports).catch((error: unknown) => console.error(`Job ${job.name} failed`, error));
    await sleep(job.intervalMinutes * MINUTE_MS);
  }
}

/** Takes the place of Cloud Scheduler. */
export function startJobs(ports: Ports): void {
  jobs.forEach((job) => void repeatJob(job, ports));
}
