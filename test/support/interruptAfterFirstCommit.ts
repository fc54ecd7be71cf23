/** Runs `sendRequest` as if the server stopped after its first transaction had committed. */
export async function interruptAfterFirstCommit({ db }, sendRequest) {
  const runTransaction = db.runTransaction.bind(db);
  const spy = jest
    .spyOn(db, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValue(new Error('Simulated interruption'));
  try {
    await sendRequest();
  } finally {
    spy.mockRestore();
  }
}
