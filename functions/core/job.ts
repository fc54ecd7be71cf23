import type { Ports } from './ports';

/** Scheduled work. It reads the time from `ports.clock`, and is safe to run twice or late. */
export interface Job {
  name: string;
  intervalMinutes: number;
  run(ports: Ports): Promise<void>;
}
