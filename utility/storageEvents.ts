import { noop } from 'es-toolkit/function';

/** Reports keys that another instance of the app writes. A phone runs only one instance. */
export function watchExternalWrites(_onWrite: (key: string) => void): () => void {
  return noop;
}
