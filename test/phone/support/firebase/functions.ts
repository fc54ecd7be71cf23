// Replaces firebase/functions.

/** The output of each callable, by its name. */
export const callableOutputs = new Map();

/** Receives the name and the input of every call, and resolves to its output. */
export const handleCall = jest.fn(async (name) => {
  if (!callableOutputs.has(name)) throw new Error(`callableOutputs has no entry for ${name}`);
  return callableOutputs.get(name);
});

export const getFunctions = () => ({});

export function httpsCallable(_, name) {
  return async (input) => ({ data: await handleCall(name, input) });
}
