// Replaces firebase/functions.

/** The output of each callable, by its name. */
export const callableOutputs = new Map();

export const getFunctions = () => ({});

export function httpsCallable(_, name) {
  return async () => {
    if (!callableOutputs.has(name)) throw new Error(`callableOutputs has no entry for ${name}`);
    return { data: callableOutputs.get(name) };
  };
}
