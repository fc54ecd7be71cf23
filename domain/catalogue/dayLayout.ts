import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { MINUTE_MS, toDateTime } from '@/domain/core/time';
import type { Session } from './schemas';

const MINUTES_PER_DAY = 24 * 60;
/** A shorter session is drawn at this length, so that it stays legible and pressable. */
const MIN_BLOCK_MINUTES = 45;

/** A session's position in the column of its day. Overlapping blocks are in different lanes. */
export interface SessionBlock {
  session: Session;
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  laneCount: number;
}

function buildBlock(session: Session, timeZone: string): SessionBlock {
  const { hour, minute } = toDateTime(session.startsAt, timeZone);
  const startMinute = hour * 60 + minute;
  const durationMin = (session.endsAt - session.startsAt) / MINUTE_MS;
  const visibleMinutes = Math.min(durationMin, MINUTES_PER_DAY - startMinute);
  const endMinute = startMinute + Math.max(visibleMinutes, MIN_BLOCK_MINUTES);
  return { session, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
}

/** Groups blocks that overlap directly or through other blocks. */
function groupClusters(blocks: SessionBlock[]): SessionBlock[][] {
  const clusters: SessionBlock[][] = [];
  for (const block of sortBy(blocks, ['startMinute'])) {
    const lastCluster = clusters.at(-1);
    if (lastCluster?.some(({ endMinute }) => endMinute > block.startMinute)) {
      lastCluster.push(block);
    } else {
      clusters.push([block]);
    }
  }
  return clusters;
}

function assignLanes(cluster: SessionBlock[]): SessionBlock[] {
  const laneEndMinutes: number[] = [];
  const placedBlocks: SessionBlock[] = [];
  for (const block of cluster) {
    const freeLaneIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const laneIndex = freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
    laneEndMinutes[laneIndex] = block.endMinute;
    placedBlocks.push({ ...block, laneIndex });
  }
  return placedBlocks.map((block) => ({ ...block, laneCount: laneEndMinutes.length }));
}

/** Lays out the sessions that start on one day. */
export function layOutDay(sessions: Session[], timeZone: string): SessionBlock[] {
  const blocks = sessions.map((session) => buildBlock(session, timeZone));
  return groupClusters(blocks).flatMap(assignLanes);
}

/** Lists the consecutive hours that contain all of `blocks`. */
export function listVisibleHours(blocks: SessionBlock[]): number[] {
  if (blocks.length === 0) return [];
  const firstMinute = Math.min(...blocks.map((block) => block.startMinute));
  const lastMinute = Math.max(...blocks.map((block) => block.endMinute));
  return range(Math.floor(firstMinute / 60), Math.ceil(lastMinute / 60));
}
