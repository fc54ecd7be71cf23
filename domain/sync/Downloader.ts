import type { Collection } from '@/domain/core/collection';
import { SECOND_MS } from '@/domain/core/time';
import type { Cursor } from './changes';
import type { ChangePage, Remote } from './ports';
import type { RecordStore } from './RecordStore';
import { RetryTimer } from './RetryTimer';
import type { SyncedRecord } from './schemas';

/**
 * `syncedAt` is the time of a request, not of its commit, so a change can still appear before a
 * position that is younger than this. Such a position is never stored as the cursor.
 */
const MAX_COMMIT_DELAY_MS = 30 * SECOND_MS;

/** A device can report a connection that never reaches the server. */
const LOADING_TIMEOUT_MS = 8 * SECOND_MS;

interface Subscription {
  unsubscribe(): void;
  /** False after paging has passed a position that is younger than `MAX_COMMIT_DELAY_MS`. */
  canSaveCursor: boolean;
}

/** Fetches the changes of one collection page by page, and keeps listening to the last page. */
export class Downloader {
  /** True until the first download has completed, failed or stalled. */
  isLoading = true;
  /** Whether the download was interrupted or has stalled. It is retried automatically. */
  hasFailed = false;
  /** Whether the last page has been reached since the app started. */
  hasCompleted = false;

  private readonly retryTimer = new RetryTimer(() => this.start());
  private subscription: Subscription | null = null;
  private loadingTimer: ReturnType<typeof setTimeout> | undefined;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly collection: Collection<SyncedRecord>,
    private readonly remote: Remote,
    private readonly store: RecordStore,
    private readonly onChange: () => void
  ) {}

  start(): void {
    this.watchPage(this.store.getReplica(this.collection.name).getCursor(), true);
  }

  stop(): void {
    this.retryTimer.reset();
    this.closeSubscription();
  }

  private closeSubscription(): void {
    clearTimeout(this.loadingTimer);
    clearTimeout(this.restartTimer);
    this.subscription?.unsubscribe();
    this.subscription = null;
  }

  private finishLoading(): void {
    clearTimeout(this.loadingTimer);
    this.isLoading = false;
    this.onChange();
  }

  private watchPage(cursor: Cursor | null, canSaveCursor: boolean): void {
    this.closeSubscription();
    const handleError = (): void => this.handleError(subscription);
    const subscription: Subscription = {
      canSaveCursor,
      unsubscribe: this.remote.watchPage(this.collection, cursor, {
        onData: (page) => void this.storePage(subscription, page).catch(handleError),
        onError: handleError,
      }),
    };
    this.subscription = subscription;
    this.loadingTimer = setTimeout(() => this.handleStall(), LOADING_TIMEOUT_MS);
    // Restarting from the stored cursor finds any change that commits behind `cursor`.
    if (!canSaveCursor) this.restartTimer = setTimeout(() => this.start(), MAX_COMMIT_DELAY_MS);
  }

  private async storePage(subscription: Subscription, page: ChangePage): Promise<void> {
    const settledTime = this.store.estimateServerTime() - MAX_COMMIT_DELAY_MS;
    const settledCursor = page.cursors.filter(({ syncedAt }) => syncedAt <= settledTime).at(-1);
    await this.store.confirmChanges(page.changes);
    if (subscription.canSaveCursor && settledCursor) {
      await this.store.saveCursor(this.collection.name, settledCursor);
    }
    if (subscription !== this.subscription) return;

    this.hasFailed = false;
    this.retryTimer.reset();
    const lastCursor = page.cursors.at(-1);
    if (page.isFull && lastCursor) {
      this.watchPage(lastCursor, subscription.canSaveCursor && lastCursor === settledCursor);
    } else {
      this.hasCompleted = true;
      this.finishLoading();
    }
  }

  /** The subscription stays open, and delivers its page once the server is reachable. */
  private handleStall(): void {
    this.hasFailed = true;
    this.finishLoading();
  }

  /** The remote and the store have reported any unexpected cause. */
  private handleError(subscription: Subscription): void {
    if (subscription !== this.subscription) return;
    this.closeSubscription();
    this.hasFailed = true;
    this.retryTimer.scheduleRetry();
    this.finishLoading();
  }
}
