import { useCallback } from 'react';
import { deleteDraft, saveDraft, useDraftStore } from '@/store/drafts';

export interface Draft<T> {
  value: T;
  setValue(value: T): void;
  clear(): void;
}

/**
 * Unsent input that survives a restart, for the signed-in account only. Every change rewrites
 * all drafts, so `T` must be small JSON: no image data.
 */
export function useDraft<T>(key: string, initialValue: T): Draft<T> {
  const storedValue = useDraftStore((state) => state.drafts[key]) as T | undefined;
  const setValue = useCallback((value: T) => saveDraft(key, value), [key]);
  const clear = useCallback(() => deleteDraft(key), [key]);
  return { value: storedValue === undefined ? initialValue : storedValue, setValue, clear };
}
