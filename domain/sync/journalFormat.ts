import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import type { Change, Cursor } from './changes';

/** Increment it, and convert older entries in `decodeSegment`, when an entry or record changes shape. */
const FORMAT_VERSION = 1;

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

export interface ChangeEntry {
  type: 'queued' | 'confirmed' | 'discarded';
  change: Change;
}

export interface CheckpointEntry {
  type: 'checkpoint';
  collectionName: string;
  /** Every change up to this position is stored. */
  cursor: Cursor;
  /** A device that holds fewer confirmed records has lost data, and ignores the checkpoint. */
  confirmedCount: number;
}

export interface ClockEntry {
  type: 'clock';
  /** Server time minus device time. */
  offsetMs: number;
  /** In server time. */
  measuredAt: number;
}

export type JournalEntry = ChangeEntry | CheckpointEntry | ClockEntry;

/** ASCII converts to bytes and back without TextDecoder, which is a slow polyfill on a phone. */
function stringifyAsAscii(entries: JournalEntry[]): string {
  return JSON.stringify(entries).replace(
    NON_ASCII_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

/** Encodes `entries` as `<format version>:<Base64 of compressed JSON>`. */
export function encodeSegment(entries: JournalEntry[]): string {
  const compressedBytes = zlibSync(strToU8(stringifyAsAscii(entries), true));
  return `${FORMAT_VERSION}:${btoa(strFromU8(compressedBytes, true))}`;
}

export function hasNewerFormat(value: string): boolean {
  return Number.parseInt(value, 10) > FORMAT_VERSION;
}

export function decodeSegment(value: string): JournalEntry[] {
  const compressedBytes = strToU8(atob(value.slice(value.indexOf(':') + 1)), true);
  return JSON.parse(strFromU8(unzlibSync(compressedBytes), true)) as JournalEntry[];
}
