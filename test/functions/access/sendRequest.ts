import { WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/core/refusal';

/**
 * Calls a function, and returns `allowed` if it wrote or returned something, `ignored` if it did
 * neither, or its refusal code. Calls must not overlap, since writes are observed process-wide.
 */
export async function sendRequest(backend, contract, { caller, input }) {
  // The Admin SDK sends every write through a batch, including those of a transaction.
  const writeSpies = ['create', 'set', 'update', 'delete'].map((method) =>
    jest.spyOn(WriteBatch.prototype, method)
  );
  const initialMailCount = backend.mails.length;

  function hasSideEffects() {
    const hasWritten = writeSpies.some((spy) => spy.mock.calls.length > 0);
    return hasWritten || backend.mails.length > initialMailCount;
  }

  function describeRefusal(code) {
    return hasSideEffects() ? `${code} after a side effect` : code;
  }

  try {
    const output = await backend.call(caller, contract, input);
    // checkIn refuses with a verdict, and withholds the booking.
    if (output?.booking === null) return describeRefusal(output.verdict);
    return output !== null || hasSideEffects() ? 'allowed' : 'ignored';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return describeRefusal(error.code);
  } finally {
    writeSpies.forEach((spy) => spy.mockRestore());
  }
}
