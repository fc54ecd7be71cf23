import { onAuthStateChanged } from 'firebase/auth';
import type { Unsubscribe } from './core/listeners';
import { getServices } from './core/services';

export interface Identity {
  userId: string;
  email: string | null;
}

/** Calls `onChange` with the restored or new identity, and with null when signed out. */
export function watchIdentity(onChange: (identity: Identity | null) => void): Unsubscribe {
  return onAuthStateChanged(getServices().firebase.auth, (user) =>
    onChange(user && { userId: user.uid, email: user.email })
  );
}
