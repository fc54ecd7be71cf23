import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';

const REDACTED = '[redacted]';

/** The engine writes these messages, and quotes any value that it includes. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];
const QUOTED_TEXT = /["'`][\s\S]*["'`]/;
const WORD_WITH_DATA = /\S*[\d@]\S*/g;

/** Matches SDK status codes such as `functions/internal`, and nothing with a digit or a space. */
const codedErrorSchema = z.object({ code: z.string().regex(/^[a-z_/-]{1,60}$/i) });

function scrubMessage({ type = '', value = '' }: Exception): string {
  if (!ENGINE_ERROR_TYPES.includes(type)) return REDACTED;
  return value.replace(QUOTED_TEXT, REDACTED).replace(WORD_WITH_DATA, REDACTED);
}

function scrubFrame(frame: StackFrame): StackFrame {
  return {
    ...pick(frame, ['function', 'module', 'platform', 'lineno', 'colno', 'in_app']),
    filename: frame.filename?.replace(/[?#].*/, ''),
  };
}

function scrubException(exception: Exception, errorCode: string | undefined): Exception {
  const { type, mechanism, stacktrace } = exception;
  return {
    type,
    value: errorCode ?? scrubMessage(exception),
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/**
 * Rebuilds `event` from the fields that cannot hold user data. A message may quote a record, a
 * code or a token, so it is replaced by the status code of `error`.
 */
export function scrubCrashEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const errorCode = codedErrorSchema.safeParse(error).data?.code;
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform']),
    ...pick(event, ['release', 'dist', 'environment', 'sdk', 'debug_meta']),
    tags: { operationName: event.tags?.operationName },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => scrubException(exception, errorCode)),
    },
  };
}
