import { uniq } from 'es-toolkit/array';
import type { Business } from '@/domain/business/schemas';
import { updateSessionContract } from '@/domain/catalogue/contracts';
import {
  facilityCollection,
  seriesCollection,
  sessionCollection,
  type Session,
} from '@/domain/catalogue/schemas';
import {
  applyEditToSeries,
  applyEditToSession,
  buildSessionEdit,
  isEditable,
  type SessionEdit,
} from '@/domain/catalogue/sessionEdits';
import { Refusal } from '@/domain/core/refusal';
import { applySessionChange } from '@/functions/bookings/applySessionChange';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import {
  getUnarchivedItem,
  listReservedSpans,
  requirePlannableDate,
  requireValidStart,
  resolveInstructorName,
} from './classChecks';
import { requireFacilityFree } from './facilityOccupancy';
import { listFollowingSessions } from './listUpcomingSessions';

interface ValidEdit extends SessionEdit {
  business: Business;
  /** Empty unless the instructor changes. */
  instructorFields: Partial<Pick<Session, 'instructorName'>>;
}

async function validateEdit(
  work: UnitOfWork,
  business: Business,
  edit: SessionEdit
): Promise<ValidEdit> {
  const { date, facilityId, instructorId } = edit.changes;
  if (date) requirePlannableDate(business, date, work.now);
  if (facilityId) await getUnarchivedItem(work, facilityCollection, facilityId, business.id);
  if (instructorId === undefined) return { ...edit, business, instructorFields: {} };

  const instructorName = await resolveInstructorName(work, business.id, instructorId);
  return { ...edit, business, instructorFields: { instructorName } };
}

function buildEditedSession(session: Session, edit: ValidEdit, now: number): Session {
  const edited = { ...applyEditToSession(session, edit), ...edit.instructorFields };
  const { bookedCount, startsAt } = session;
  if (edited.capacity < bookedCount) {
    throw new Refusal('capacity_below_booked', { bookedCount, startsAt, timeZone: edit.timeZone });
  }
  if (edited.startsAt !== startsAt) {
    if (startsAt <= now) throw new Refusal('session_started');
    requireValidStart(edit.business, edited.startsAt, now);
  }
  return edited;
}

async function editSeries(work: UnitOfWork, seriesId: string, edit: ValidEdit): Promise<void> {
  const series = await work.get(seriesCollection, seriesId);
  const edited = work.save(seriesCollection, {
    ...applyEditToSeries(series, edit),
    ...edit.instructorFields,
  });
  if (edited.facilityId === null) return;
  await requireFacilityFree(work, {
    businessId: edited.businessId,
    facilityId: edited.facilityId,
    spans: listReservedSpans(edited, edit.business, work.now),
    ignoredSeriesId: seriesId,
  });
}

async function requireFacilitiesFree(
  work: UnitOfWork,
  businessId: string,
  sessions: Session[]
): Promise<void> {
  for (const facilityId of uniq(sessions.flatMap((session) => session.facilityId ?? []))) {
    await requireFacilityFree(work, {
      businessId,
      facilityId,
      spans: sessions.filter((session) => session.facilityId === facilityId),
      ignoredSessionIds: sessions.map((session) => session.id),
    });
  }
}

/** A retry finds no difference from the stored session, and therefore changes nothing. */
export const updateSession = defineCallable(
  updateSessionContract,
  ({ businessId, sessionId, scope, ...details }, context) =>
    runUnitOfWork(context, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      const anchor = await work.getInBusiness(sessionCollection, sessionId, businessId);
      if (!isEditable(anchor, work.now)) throw new Refusal('session_not_editable');
      const edit = await validateEdit(
        work,
        business,
        buildSessionEdit(anchor, details, business.timeZone)
      );

      const followingSessions =
        scope === 'following' ? await listFollowingSessions(work, anchor) : [];
      const editedSessions: Session[] = [];
      for (const session of [anchor, ...followingSessions]) {
        const edited = work.save(sessionCollection, buildEditedSession(session, edit, work.now));
        editedSessions.push(edited);
        await applySessionChange(work, session, edited);
      }
      // The facility checks come last, so that they see the pending times of the whole series.
      if (scope === 'following' && anchor.seriesId) await editSeries(work, anchor.seriesId, edit);
      await requireFacilitiesFree(work, businessId, editedSessions);
      return null;
    })
);
