import type { Client, LinkOffer } from './schemas';
import { buildIndexFields } from './search';

type ClientFields = Pick<Client, 'id' | 'businessId' | 'name' | 'createdAt'> & Partial<Client>;

/** Returns the fields to write whenever a client's last visit changes. */
export function buildLastVisitFields(
  { createdAt }: Pick<Client, 'createdAt'>,
  lastVisitAt: number | null
): Pick<Client, 'lastVisitAt' | 'inactiveSince'> {
  return { lastVisitAt, inactiveSince: lastVisitAt ?? createdAt };
}

/** Fills in the defaults of a new client, and recomputes every derived field. */
export function buildClient(fields: ClientFields): Client {
  const { name, email = null, phone = null, lastVisitAt = null } = fields;
  return {
    userId: null,
    tags: [],
    planStatus: 'none',
    planName: null,
    planExpiresAt: null,
    visitCount: 0,
    noShowCount: 0,
    archived: false,
    invitedAt: null,
    hasStaleRecords: false,
    mergedIntoId: null,
    ...fields,
    email,
    phone,
    ...buildLastVisitFields(fields, lastVisitAt),
    ...buildIndexFields({ name, email, phone }),
  };
}

/** Returns null for a client who is already linked or has no email address. */
export function buildLinkOffer({ id, businessId, userId, name, email }: Client): LinkOffer | null {
  if (userId !== null || email === null) return null;
  return { id, businessId, clientId: id, clientName: name, email };
}

/** Keeps only the figures of a client whose account is deleted. */
export function buildAnonymousClient(client: Client): Client {
  return buildClient({
    ...client,
    userId: null,
    name: '',
    email: null,
    phone: null,
    tags: [],
    invitedAt: null,
    archived: true,
  });
}

export function isAnonymized({ name }: Pick<Client, 'name'>): boolean {
  return name === '';
}
