import { onCall, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/domain/core/contract';
import type { Ports } from './core/ports';
import { callables, jobs } from './registry';

// A high concurrency keeps a booking rush on few instances, where its requests commit together.
const CALLABLE_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  concurrency: 250,
  timeoutSeconds: 300,
} as const;
const JOB_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB', timeoutSeconds: 540 } as const;

interface CloudFunctions {
  callableFunctions: Record<string, HttpsFunction>;
  scheduledFunctions: Record<string, ScheduleFunction>;
}

/** `getPorts` is called for each request, since secrets are unreadable during deployment. */
export function createFunctions(getPorts: () => Ports): CloudFunctions {
  const functions: CloudFunctions = { callableFunctions: {}, scheduledFunctions: {} };
  for (const callable of callables) {
    functions.callableFunctions[callable.contract.name] = onCall(CALLABLE_OPTIONS, (request) =>
      callable.handleRequest(request, getPorts())
    );
  }
  for (const job of jobs) {
    const options = { ...JOB_OPTIONS, schedule: `every ${job.intervalMinutes} minutes` };
    functions.scheduledFunctions[job.name] = onSchedule(options, () => job.run(getPorts()));
  }
  return functions;
}
