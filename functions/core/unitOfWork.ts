import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { mapValues } from 'es-toolkit/object';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import { requireInBusiness } from './documents';
import type { Ports } from './ports';

/** Equality filters. An array matches any of its values. */
type Filters<T> = { [Field in keyof T]?: T[Field] | readonly T[Field][] };

type AfterCommitTask = (ports: Ports) => Promise<void>;

type PendingWrite = { kind: 'set' | 'update'; fields: DocumentData } | { kind: 'delete' };

/** What a transaction has read. A unit of work shares it with those nested in it. */
interface ReadCache {
  documents: Map<string, StoredDocument | null>;
  queries: { query: Query; paths: string[] }[];
}

function getPath(collection: { name: string }, id: string): string {
  return `${collection.name}/${id}`;
}

function matchesFilters<T>(document: DocumentData, filters: Filters<T>): boolean {
  return Object.entries(filters).every(([field, expected]) => {
    const actual = document[field];
    return Array.isArray(expected) ? expected.includes(actual) : actual === expected;
  });
}

/**
 * A Firestore transaction whose writes are buffered until it commits. Firestore forbids a read
 * after a write; buffering lets operations of different subjects compose in any order. Each
 * document is fetched once, and later reads see the pending writes.
 */
export class UnitOfWork {
  /** The server time for every decision in this attempt. */
  readonly now: number;
  readonly afterCommitTasks: AfterCommitTask[] = [];

  private readonly readCache: ReadCache;
  private pendingDocuments: Map<string, StoredDocument | null>;
  private writes: Map<string, PendingWrite>;
  private readonly increments: { path: string; fields: DocumentData }[] = [];

  constructor(
    private readonly ports: Ports,
    private readonly transaction: Transaction,
    parent?: UnitOfWork
  ) {
    this.now = parent?.now ?? ports.clock.now();
    this.readCache = parent?.readCache ?? { documents: new Map(), queries: [] };
    this.pendingDocuments = new Map(parent?.pendingDocuments);
    this.writes = new Map(parent?.writes);
  }

  /** Loads documents of any collections in one round trip. */
  async prefetch(keys: [collection: { name: string }, id: string][]): Promise<void> {
    const paths = new Set(keys.map(([collection, id]) => getPath(collection, id)));
    const references = [...paths]
      .filter((path) => this.getCached(path) === undefined)
      .map((path) => this.ports.db.doc(path));
    if (references.length === 0) return;
    const snapshots = await this.transaction.getAll(...references);
    snapshots.forEach((snapshot) => this.cacheSnapshot(snapshot));
  }

  async find<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null> {
    await this.prefetch([[collection, id]]);
    return this.readCached(collection, getPath(collection, id));
  }

  /** Refuses with `not_found` when the document does not exist. */
  async get<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T> {
    const document = await this.find(collection, id);
    if (!document) throw new Refusal('not_found');
    return document;
  }

  /** Refuses with `not_found` unless the document exists and belongs to `businessId`. */
  async getInBusiness<T extends StoredDocument & { businessId: string }>(
    collection: Collection<T>,
    id: string,
    businessId: string
  ): Promise<T> {
    return requireInBusiness(await this.find(collection, id), businessId);
  }

  /** Matches against committed data, and returns the pending version of each match. */
  async query<T extends StoredDocument>(
    collection: Collection<T>,
    buildQuery: (query: Query) => Query
  ): Promise<T[]> {
    const query = buildQuery(this.ports.db.collection(collection.name));
    const paths = await this.fetchQuery(query);
    return paths.flatMap((path) => this.readCached(collection, path) ?? []);
  }

  /** Matches against pending data too, including documents created in this unit of work. */
  async findWhere<T extends StoredDocument>(
    collection: Collection<T>,
    filters: Filters<T>
  ): Promise<T[]> {
    let query: Query = this.ports.db.collection(collection.name);
    for (const [field, expected] of Object.entries(filters)) {
      query = query.where(field, Array.isArray(expected) ? 'in' : '==', expected);
    }
    await this.fetchQuery(query);
    // Filtering precedes parsing, since `staff` holds documents of two schemas.
    return [...new Set([...this.readCache.documents.keys(), ...this.pendingDocuments.keys()])]
      .filter((path) => path.startsWith(`${collection.name}/`))
      .filter((path) => matchesFilters(this.getCached(path) ?? {}, filters))
      .flatMap((path) => this.readCached(collection, path) ?? []);
  }

  /** Creates or replaces a document. */
  save<T extends StoredDocument>(collection: Collection<T>, document: NoInfer<T>): T {
    const validDocument = collection.schema.parse(document);
    const path = getPath(collection, document.id);
    this.pendingDocuments.set(path, validDocument);
    this.writes.set(path, { kind: 'set', fields: validDocument });
    return validDocument;
  }

  /** Changes fields of a document that this unit of work has read or saved. */
  update<T extends StoredDocument>(
    collection: Collection<T>,
    id: string,
    changes: Partial<NoInfer<T>>
  ): T {
    const path = getPath(collection, id);
    const current = this.getCached(path);
    if (!current) throw new Error(`Document ${path} must be loaded before it is updated`);
    const updated = collection.schema.parse({ ...current, ...changes });
    this.pendingDocuments.set(path, updated);

    const earlierWrite = this.writes.get(path);
    if (earlierWrite && earlierWrite.kind !== 'delete') {
      this.writes.set(path, { ...earlierWrite, fields: { ...earlierWrite.fields, ...changes } });
    } else {
      this.writes.set(path, { kind: 'update', fields: { id, ...changes } });
    }
    return updated;
  }

  delete(collection: { name: string }, id: string): void {
    const path = getPath(collection, id);
    this.pendingDocuments.set(path, null);
    this.writes.set(path, { kind: 'delete' });
  }

  /**
   * Adds `deltas` to counters without reading the document, and creates it from `identity` if it
   * is missing. Reads in this unit of work do not see the increment.
   */
  increment<T extends StoredDocument>(
    collection: Collection<T>,
    identity: Partial<NoInfer<T>> & StoredDocument,
    deltas: Partial<Record<keyof T & string, number>>
  ): void {
    const transforms = mapValues(deltas, (delta) => FieldValue.increment(delta ?? 0));
    const path = getPath(collection, identity.id);
    this.increments.push({ path, fields: { ...identity, ...transforms } });
  }

  /** Defers a side effect, since a transaction body may run more than once. */
  runAfterCommit(task: AfterCommitTask): void {
    this.afterCommitTasks.push(task);
  }

  /**
   * Runs `operation` like a savepoint: its changes are kept only if it succeeds. Nothing else may
   * change this unit of work until it has settled.
   */
  async runNested<Result>(operation: (work: UnitOfWork) => Promise<Result>): Promise<Result> {
    const nestedWork = new UnitOfWork(this.ports, this.transaction, this);
    const result = await operation(nestedWork);
    this.pendingDocuments = nestedWork.pendingDocuments;
    this.writes = nestedWork.writes;
    this.increments.push(...nestedWork.increments);
    this.afterCommitTasks.push(...nestedWork.afterCommitTasks);
    return result;
  }

  /** Caches what `operation` reads and discards its changes. Dry runs may run in parallel. */
  async dryRun(operation: (work: UnitOfWork) => Promise<unknown>): Promise<void> {
    await operation(new UnitOfWork(this.ports, this.transaction, this));
  }

  flushWrites(): void {
    for (const [path, write] of this.writes) {
      const reference = this.ports.db.doc(path);
      if (write.kind === 'set') this.transaction.set(reference, write.fields);
      if (write.kind === 'update') this.transaction.update(reference, write.fields);
      if (write.kind === 'delete') this.transaction.delete(reference);
    }
    for (const { path, fields } of this.increments) {
      this.transaction.set(this.ports.db.doc(path), fields, { merge: true });
    }
  }

  /** Caches the matches of `query` and returns their paths. A repeated query is not sent again. */
  private async fetchQuery(query: Query): Promise<string[]> {
    const cachedResult = this.readCache.queries.find((entry) => entry.query.isEqual(query));
    if (cachedResult) return cachedResult.paths;

    const { docs } = await this.transaction.get(query);
    docs.forEach((snapshot) => this.cacheSnapshot(snapshot));
    const paths = docs.map((snapshot) => snapshot.ref.path);
    this.readCache.queries.push({ query, paths });
    return paths;
  }

  private cacheSnapshot(snapshot: DocumentSnapshot): void {
    if (this.readCache.documents.has(snapshot.ref.path)) return;
    const document = snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
    this.readCache.documents.set(snapshot.ref.path, document);
  }

  /** Returns null for a document that does not exist, and undefined for one that is not loaded. */
  private getCached(path: string): StoredDocument | null | undefined {
    return this.pendingDocuments.has(path)
      ? this.pendingDocuments.get(path)
      : this.readCache.documents.get(path);
  }

  private readCached<T extends StoredDocument>(collection: Collection<T>, path: string): T | null {
    const document = this.getCached(path);
    return document ? collection.schema.parse(document) : null;
  }
}
