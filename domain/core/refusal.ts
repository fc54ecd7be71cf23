import { z } from 'zod';
import { REFUSAL_CODES, type RefusalCode } from './codes';
import { textParamsSchema, type TextParams } from './fields';

/** An expected rejection. The app shows the translation of `code`, filled with `params`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly params: TextParams;

  constructor(code: RefusalCode, params: TextParams = {}) {
    super(`Request refused with code ${code}`);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
  }
}

/** The form in which a refusal travels in the `details` of a callable error. */
export const refusalDetailsSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  params: textParamsSchema,
});

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}

/** Maps an unexpected error to the `unexpected` code, so that exception text never reaches a screen. */
export function toRefusal(error: unknown): Refusal {
  return error instanceof Refusal ? error : new Refusal('unexpected');
}
