import { invokeCallable } from '@/dev/invokeCallable';
import { createLocalPorts } from '@/dev/localPorts';
import { findDocument } from '@/functions/core/documents';

/** Returns server ports, which fixtures and jobs accept, with shortcuts for tests. */
export function createBackend(projectId, smtpUrl) {
  return {
    ...createLocalPorts(projectId, smtpUrl),

    /** Calls a function as `account`; a refusal rejects with a `Refusal`. */
    call(account, contract, input) {
      return invokeCallable(this, account, contract, input);
    },

    findDocument(collection, id) {
      return findDocument(this.db, collection, id);
    },

    /** Queries by the first filter only, so that an assertion needs no composite index. */
    async listDocuments(collection, equalityFilters = {}) {
      const filters = Object.entries(equalityFilters);
      let query = this.db.collection(collection.name);
      for (const [field, value] of filters.slice(0, 1)) query = query.where(field, '==', value);

      const { docs } = await query.get();
      return docs
        .filter((snapshot) => filters.every(([field, value]) => snapshot.get(field) === value))
        .map((snapshot) => collection.schema.parse(snapshot.data()));
    },
  };
}
