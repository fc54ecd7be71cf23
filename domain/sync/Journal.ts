import { chunk, uniqBy } from 'es-toolkit/array';
import { decodeSegment, encodeSegment, hasNewerFormat, type JournalEntry } from './journalFormat';
import type { SyncPorts } from './ports';

const MAX_SEGMENT_ENTRY_COUNT = 100;
/** Half of the 2 MB that Android allows for one value. */
const MAX_SEGMENT_LENGTH = 1_000_000;
const MAX_SPARSE_SEGMENT_COUNT = 12;

interface Segment {
  entries: JournalEntry[];
  value: string;
}

function buildSegments(entries: JournalEntry[], entryCount = MAX_SEGMENT_ENTRY_COUNT): Segment[] {
  return chunk(entries, entryCount).flatMap((segmentEntries) => {
    const value = encodeSegment(segmentEntries);
    return value.length > MAX_SEGMENT_LENGTH && segmentEntries.length > 1
      ? buildSegments(segmentEntries, Math.ceil(segmentEntries.length / 2))
      : { entries: segmentEntries, value };
  });
}

/**
 * Stores entries in immutable segments under unique keys. No value is ever overwritten, so neither
 * a crash nor a second browser tab can lose an entry.
 */
export class Journal {
  private readonly entriesByKey = new Map<string, JournalEntry[]>();

  constructor(private readonly ports: Pick<SyncPorts, 'storage' | 'createId' | 'reportError'>) {}

  /** Calls `onEntries` for each segment that this instance has neither read nor written. */
  async readNewSegments(onEntries: (entries: JournalEntry[]) => void): Promise<void> {
    const keys = await this.ports.storage.listKeys();
    for (const key of keys.filter((storedKey) => !this.entriesByKey.has(storedKey))) {
      const value = await this.ports.storage.readValue(key);
      // Another tab has moved the entries of this segment to one that is not in `keys`.
      if (value === null) return this.readNewSegments(onEntries);

      const entries = this.parseSegment(key, value);
      this.entriesByKey.set(key, entries);
      onEntries(entries);
    }
  }

  /** Stores all of `entries`, or rejects and stores none. */
  async appendEntries(entries: JournalEntry[]): Promise<void> {
    const writtenKeys: string[] = [];
    try {
      for (const segment of buildSegments(entries)) {
        const key = this.ports.createId();
        await this.ports.storage.writeValue(key, segment.value);
        this.entriesByKey.set(key, segment.entries);
        writtenKeys.push(key);
      }
    } catch (error) {
      await this.deleteSegments(writtenKeys);
      throw error;
    }
  }

  /** Deletes segments without a current entry, and merges those that are less than half full. */
  async compactSegments(isCurrent: (entry: JournalEntry) => boolean): Promise<void> {
    const segments = [...this.entriesByKey].map(([key, entries]) => ({
      key,
      entries: entries.filter(isCurrent),
    }));
    const emptySegments = segments.filter(({ entries }) => entries.length === 0);
    await this.deleteSegments(emptySegments.map(({ key }) => key));

    const sparseSegments = segments.filter(
      ({ entries }) => entries.length > 0 && entries.length < MAX_SEGMENT_ENTRY_COUNT / 2
    );
    if (sparseSegments.length <= MAX_SPARSE_SEGMENT_COUNT) return;
    // Two tabs that receive the same change from the server both store it.
    const sparseEntries = sparseSegments.flatMap(({ entries }) => entries);
    await this.appendEntries(uniqBy(sparseEntries, (entry) => JSON.stringify(entry)));
    await this.deleteSegments(sparseSegments.map(({ key }) => key));
  }

  private parseSegment(key: string, value: string): JournalEntry[] {
    if (hasNewerFormat(value)) throw new Error(`Segment ${key} has a newer format version`);
    try {
      return decodeSegment(value);
    } catch (error) {
      this.ports.reportError(error, 'decode journal segment');
      return [];
    }
  }

  private async deleteSegments(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.ports.storage.deleteValues(keys);
    for (const key of keys) this.entriesByKey.delete(key);
  }
}
