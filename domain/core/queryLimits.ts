/** Firestore's limit for one query. Each value of an `in` filter is one disjunction. */
export const MAX_DISJUNCTION_COUNT = 30;

/** Firestore's limit on the documents that the security rules read for one query. */
export const MAX_RULE_LOOKUP_COUNT = 10;
