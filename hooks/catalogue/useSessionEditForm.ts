import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  sessionDetailsSchema,
  type EditScope,
  type SessionDetails,
} from '@/domain/catalogue/contracts';
import type { Session } from '@/domain/catalogue/schemas';
import {
  applyEditToSession,
  buildSessionEdit,
  isMove,
  readSessionDetails,
} from '@/domain/catalogue/sessionEdits';
import { useLiveZodForm } from '@/hooks/core/useZodForm';

interface SessionEditForm {
  form: UseFormReturn<z.input<typeof sessionDetailsSchema>, unknown, SessionDetails>;
  scope: EditScope;
  setScope(scope: EditScope): void;
  /** The sessions that `scope` selects. */
  sessionIds: string[];
  /** Those sessions with the edit applied. Empty while the form is invalid. */
  plannedSessions: Session[];
  /** Whether the edit moves a session that has bookings or a waitlist. */
  movesMembers: boolean;
}

export function useSessionEditForm(
  session: Session,
  followingSessions: Session[],
  timeZone: string
): SessionEditForm {
  const form = useLiveZodForm(sessionDetailsSchema, readSessionDetails(session, timeZone));
  const { data: details } = sessionDetailsSchema.safeParse(useWatch({ control: form.control }));
  const [scope, setScope] = useState<EditScope>('single');

  const sessions = scope === 'single' ? [session] : [session, ...followingSessions];
  const edit = details && buildSessionEdit(session, details, timeZone);
  const hasMembers = sessions.some(
    ({ bookedCount, waitlistCount }) => bookedCount + waitlistCount > 0
  );

  return {
    form,
    scope,
    setScope,
    sessionIds: sessions.map(({ id }) => id),
    plannedSessions: edit ? sessions.map((target) => applyEditToSession(target, edit)) : [],
    movesMembers: edit !== undefined && isMove(edit) && hasMembers,
  };
}
