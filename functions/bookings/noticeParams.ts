import { pick } from 'es-toolkit/object';
import type { SessionSummary } from '@/domain/bookings/schemas';
import type { TextParams } from '@/domain/core/fields';

/** The parameters that identify a session in a notice or an audit entry. */
export function getSessionParams(summary: SessionSummary): TextParams {
  return pick(summary, ['sessionName', 'businessName', 'startsAt', 'timeZone']);
}
