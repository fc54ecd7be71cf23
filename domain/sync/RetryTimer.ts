import { MINUTE_MS, SECOND_MS } from '@/domain/core/time';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;

/** Calls `onRetry` after a delay that doubles with each attempt since the last reset. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMs = FIRST_DELAY_MS;

  constructor(private readonly onRetry: () => void) {}

  scheduleRetry(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
      this.onRetry();
    }, this.delayMs);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.delayMs = FIRST_DELAY_MS;
  }
}
