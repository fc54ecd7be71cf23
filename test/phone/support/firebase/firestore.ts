import { orderBy as sortByFields } from 'es-toolkit/array';

// Replaces firebase/firestore with documents in memory. A listener receives one snapshot.

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operands) => operands.includes(value),
  'array-contains': (values, operand) => values.includes(operand),
  'array-contains-any': (values, operands) => values.some((value) => operands.includes(value)),
};

const metadata = { fromCache: false };
let documentsByCollection = {};
let isConnected = true;

export function setDocuments(documents) {
  documentsByCollection = documents;
  isConnected = true;
}

/** New listeners receive no snapshot until `enableNetwork` is called. */
export async function disableNetwork() {
  isConnected = false;
}

export async function enableNetwork() {
  isConnected = true;
}

export class Bytes {
  constructor(private base64) {}

  toBase64() {
    return this.base64;
  }
}

export const Timestamp = { fromMillis: (millis) => ({ toMillis: () => millis }) };

export const getFirestore = () => ({});
export const serverTimestamp = () => Timestamp.fromMillis(Date.now());
export const documentId = () => 'id';
export const doc = (_, name, id) => ({ name, id });
export const collection = (_, name) => ({ name, constraints: [] });
export const where = (field, operator, operand) => ({ type: 'where', field, operator, operand });
export const orderBy = (field, direction = 'asc') => ({ type: 'orderBy', field, direction });
export const limit = (count) => ({ type: 'limit', count });
export const startAfter = () => ({ type: 'startAfter' });

export function query({ name, constraints }, ...addedConstraints) {
  return { name, constraints: [...constraints, ...addedConstraints] };
}

function runQuery({ name, constraints }) {
  const listConstraints = (type) => constraints.filter((constraint) => constraint.type === type);
  // The fixtures of every query fit its first page.
  if (listConstraints('startAfter').length > 0) return [];

  const matches = (documentsByCollection[name] ?? []).filter((document) =>
    listConstraints('where').every(({ field, operator, operand }) =>
      OPERATORS[operator](document[field], operand)
    )
  );
  const fields = listConstraints('orderBy').map(({ field }) => field);
  const directions = listConstraints('orderBy').map(({ direction }) => direction);
  return sortByFields(matches, fields, directions).slice(0, listConstraints('limit')[0]?.count);
}

function toSnapshot(document) {
  return {
    metadata,
    id: document?.id,
    exists: () => document !== undefined,
    data: () => document,
    get: (field) => document[field],
  };
}

export async function getDocFromServer({ name, id }) {
  return toSnapshot(documentsByCollection[name]?.find((document) => document.id === id));
}

export async function getDocsFromServer(source) {
  const docs = runQuery(source).map(toSnapshot);
  const docChanges = () => docs.map((snapshot) => ({ doc: snapshot }));
  return { metadata, docs, docChanges, size: docs.length };
}

export async function getCountFromServer(source) {
  return { data: () => ({ count: runQuery(source).length }) };
}

export function onSnapshot(source, _options, observer) {
  const fetchSnapshot = 'id' in source ? getDocFromServer : getDocsFromServer;
  if (isConnected) void fetchSnapshot(source).then(observer.next ?? observer);
  return () => {};
}

export function writeDocument({ name, id }, fields) {
  const documents = documentsByCollection[name] ?? [];
  const storedDocument = documents.find((document) => document.id === id);
  const otherDocuments = documents.filter((document) => document !== storedDocument);
  documentsByCollection[name] = [...otherDocuments, { ...storedDocument, ...fields }];
}

export function runTransaction(_, runBody) {
  return runBody({ set: writeDocument, update: writeDocument });
}
