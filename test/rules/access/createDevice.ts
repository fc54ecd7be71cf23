import { mapValues } from 'es-toolkit/object';
import { Timestamp } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import {
  Bytes,
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { getTestConfig, LOOPBACK } from '@/dev/stack/config';
import { getWorkerProjectId } from '@/test/support/setUpBackend';

/** Uses the Lite SDK, since the full one reopens a stream after each denied write. */
function connectLiteClient(account) {
  const app = initializeApp({ projectId: getWorkerProjectId() }, account?.userId);
  const db = getFirestore(app);
  const mockUserToken = account && {
    sub: account.userId,
    email: account.email,
    email_verified: true,
    ...account.claims,
  };
  connectFirestoreEmulator(db, LOOPBACK, getTestConfig().ports.firestore, { mockUserToken });
  setLogLevel('silent');
  return db;
}

/** Converts a value from the Admin SDK to the form in which a device writes it. */
function toDeviceValue(value) {
  if (value instanceof Timestamp) return serverTimestamp();
  return Buffer.isBuffer(value) ? Bytes.fromUint8Array(value) : value;
}

/** Returns the requests of a device of `account`, which is null when signed out. */
export function createDevice(account) {
  const db = connectLiteClient(account);
  return {
    getDocument: (path) => getDoc(doc(db, path)),
    setDocument: (path, data) => setDoc(doc(db, path), mapValues(data, toDeviceValue)),
    updateDocument: (path, data) => updateDoc(doc(db, path), mapValues(data, toDeviceValue)),
    deleteDocument: (path) => deleteDoc(doc(db, path)),
    listDocuments(collectionName, equalityFilters) {
      const filters = Object.entries(equalityFilters).map(([field, value]) =>
        where(field, '==', value)
      );
      return getDocs(query(collection(db, collectionName), ...filters));
    },
  };
}
