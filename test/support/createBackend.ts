import { invokeCallable } from '@/dev/invokeCallable';
import { createLocalPorts } from '@/dev/localPorts';
import { findDocument, getCollection, listDocuments } from '@/functions/core/documents';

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

    listDocuments(collection, equalityFilters = {}) {
      let query = getCollection(this.db, collection);
      for (const [field, value] of Object.entries(equalityFilters)) {
        query = query.where(field, '==', value);
      }
      return listDocuments(query);
    },
  };
}
