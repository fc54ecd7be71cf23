import { omit, pickBy } from 'es-toolkit/object';
import { addToDate, MINUTE_MS, toLocalDate, toLocalTime } from '@/domain/core/time';
import type { SessionDetails } from './contracts';
import type { Series, Session } from './schemas';
import { getClassSpan } from './series';

/**
 * Holds only the fields that changed. An edit of "this and following" therefore leaves the other
 * differences of later sessions alone, such as a substitute for one week.
 */
export interface SessionEdit {
  changes: Partial<SessionDetails>;
  /** The `seriesIndex` of the session to which `changes.date` refers. */
  anchorIndex: number;
  timeZone: string;
}

export function readSessionDetails(session: Session, timeZone: string): SessionDetails {
  return {
    date: toLocalDate(session.startsAt, timeZone),
    startTime: toLocalTime(session.startsAt, timeZone),
    durationMin: Math.round((session.endsAt - session.startsAt) / MINUTE_MS),
    capacity: session.capacity,
    instructorId: session.instructorId,
    facilityId: session.facilityId,
  };
}

export function buildSessionEdit(
  anchor: Session,
  details: SessionDetails,
  timeZone: string
): SessionEdit {
  const currentDetails = readSessionDetails(anchor, timeZone);
  return {
    changes: pickBy(details, (value, field) => value !== currentDetails[field]),
    anchorIndex: anchor.seriesIndex ?? 0,
    timeZone,
  };
}

function getMovedDate({ changes, anchorIndex }: SessionEdit, seriesIndex: number): string | null {
  return changes.date ? addToDate(changes.date, { weeks: seriesIndex - anchorIndex }) : null;
}

/** Leaves `instructorName` for the caller to resolve. */
export function applyEditToSession(session: Session, edit: SessionEdit): Session {
  const { changes, timeZone } = edit;
  const details = { ...readSessionDetails(session, timeZone), ...changes };
  const date = getMovedDate(edit, session.seriesIndex ?? 0) ?? details.date;
  // An unchanged start is kept as it is, since a wall-clock time is ambiguous when clocks go back.
  const { startsAt } = changesStart(edit) ? getClassSpan(details, date, timeZone) : session;
  return {
    ...session,
    startsAt,
    endsAt: startsAt + details.durationMin * MINUTE_MS,
    capacity: details.capacity,
    instructorId: details.instructorId,
    facilityId: details.facilityId,
  };
}

export function applyEditToSeries(series: Series, edit: SessionEdit): Series {
  const movedDate = getMovedDate(edit, series.nextIndex);
  const nextDate = series.nextDate === null ? null : (movedDate ?? series.nextDate);
  return { ...series, ...omit(edit.changes, ['date']), nextDate };
}

function changesStart({ changes }: SessionEdit): boolean {
  return changes.date !== undefined || changes.startTime !== undefined;
}

/** Members are notified of a move, and may then cancel free of charge. */
export function isMove(edit: SessionEdit): boolean {
  return changesStart(edit) || edit.changes.durationMin !== undefined;
}

/** Returns whether "this and following" on `anchor` also applies to `session` of the same series. */
export function isFollowingSession(session: Session, anchor: Session): boolean {
  return session.status === 'scheduled' && (session.seriesIndex ?? 0) > (anchor.seriesIndex ?? 0);
}

export function isEditable(session: Session, now: number): boolean {
  return session.activityId !== null && session.status === 'scheduled' && session.endsAt > now;
}
