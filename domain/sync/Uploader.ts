import { noop } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import { isRefusal, toRefusal, type Refusal } from '@/domain/core/refusal';
import { HOUR_MS } from '@/domain/core/time';
import { getChangeKey, type Change } from './changes';
import type { SyncPorts } from './ports';
import type { RecordStore } from './RecordStore';
import { RetryTimer } from './RetryTimer';

/** Keeps a request of workout logs near 200 KB. */
const BATCH_SIZE = 25;
const MAX_CLOCK_OFFSET_AGE_MS = 6 * HOUR_MS;

/** Replays the write queue to the server while the device is online. */
export class Uploader {
  /** Whether the last attempt was interrupted. It is retried automatically. */
  hasFailed = false;

  /** Not stored, so that every start of the app sends a refused change once more. */
  private readonly refusalsByChangeKey = new Map<string, Refusal>();
  private readonly retryTimer = new RetryTimer(() => void this.uploadQueue());
  private isOnline = false;
  private isUploading = false;

  constructor(
    private readonly ports: SyncPorts,
    private readonly store: RecordStore,
    private readonly onChange: () => void
  ) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryTimer.reset();
    void this.uploadQueue();
  }

  findRefusal(change: Change): Refusal | null {
    return this.refusalsByChangeKey.get(getChangeKey(change)) ?? null;
  }

  retryRefusedChanges(): Promise<void> {
    this.refusalsByChangeKey.clear();
    this.onChange();
    return this.uploadQueue();
  }

  scheduleUpload(): void {
    if (this.isOnline) this.retryTimer.scheduleRetry();
  }

  /** Never rejects. */
  async uploadQueue(): Promise<void> {
    if (this.isUploading || !this.isOnline) return;
    this.isUploading = true;
    if (this.store.getClockOffsetAge() > MAX_CLOCK_OFFSET_AGE_MS) {
      // Queued changes already have their times. The next upload measures again.
      await this.measureClockOffset().catch(noop);
    }
    try {
      for (let batch = this.getNextBatch(); batch.length > 0; batch = this.getNextBatch()) {
        await this.uploadBatch(batch);
      }
      this.hasFailed = false;
      this.retryTimer.reset();
    } catch {
      // The remote and the store have reported any unexpected cause.
      this.hasFailed = true;
      this.scheduleUpload();
    }
    this.isUploading = false;
    this.onChange();
  }

  private getNextBatch(): Change[] {
    if (!this.isOnline) return [];
    const changes = this.store.listQueuedChanges().filter((change) => !this.findRefusal(change));
    return changes.slice(0, BATCH_SIZE);
  }

  /** The offset is zero when the server's time lies within the request, so latency adds no skew. */
  private async measureClockOffset(): Promise<void> {
    const requestedAt = this.ports.getDeviceTime();
    const serverTime = await this.ports.remote.fetchServerTime();
    const offsetMs = serverTime - clamp(serverTime, requestedAt, this.ports.getDeviceTime());
    await this.store.saveClockOffset(offsetMs, serverTime);
  }

  private async uploadBatch(changes: Change[]): Promise<void> {
    const refusal = await this.writeChanges(changes);
    if (!refusal) return;

    // The server refuses a batch as a whole. Sent alone, a refused change blocks no other.
    for (const change of changes) {
      const changeRefusal = changes.length === 1 ? refusal : await this.writeChanges([change]);
      if (changeRefusal) await this.resolveRefusal(change, changeRefusal);
    }
  }

  /** Returns a refusal that a retry would not resolve, and throws any other failure. */
  private async writeChanges(changes: Change[]): Promise<Refusal | null> {
    try {
      await this.ports.remote.writeChanges(changes);
    } catch (error) {
      if (isRefusal(error, 'forbidden', 'invalid_input')) return toRefusal(error);
      throw error;
    }
    await this.store.confirmChanges(changes);
    return null;
  }

  /** A change that lost to a later edit is replaced by that edit, and is not shown as refused. */
  private async resolveRefusal(change: Change, refusal: Refusal): Promise<void> {
    const { collections, remote } = this.ports;
    const collection = collections.find(({ name }) => name === change.collectionName);
    const serverChange = collection && (await remote.fetchLatestChange(collection, change.id));
    if (serverChange && serverChange.updatedAt >= change.updatedAt) {
      await this.store.confirmChanges([serverChange]);
    } else {
      this.refusalsByChangeKey.set(getChangeKey(change), refusal);
      this.onChange();
    }
  }
}
