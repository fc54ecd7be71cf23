import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs `sendRequest` as if the server stopped after `commitCount` transactions or batches. Returns
 * whether that interrupted it.
 */
export async function interruptAfterCommits({ db }, commitCount, sendRequest) {
  let attemptCount = 0;

  function limitCommits(target, methodName) {
    const commit = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(async function (...args) {
      attemptCount += 1;
      if (attemptCount > commitCount) throw new Error('Simulated interruption');
      return commit.apply(this, args);
    });
  }

  const spies = [limitCommits(db, 'runTransaction'), limitCommits(WriteBatch.prototype, 'commit')];
  try {
    await sendRequest();
  } catch (error) {
    if (attemptCount <= commitCount) throw error;
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
  return attemptCount > commitCount;
}
