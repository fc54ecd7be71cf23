/** Reports keys that another browser tab writes. */
export function watchExternalWrites(onWrite: (key: string) => void): () => void {
  function handleEvent({ key, newValue }: StorageEvent): void {
    if (key !== null && newValue !== null) onWrite(key);
  }

  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
