import {
  clientCollection,
  clientNoteCollection,
  clientTagCollection,
  linkOfferCollection,
  type Client,
  type ClientContact,
  type ClientNote,
  type ClientTag,
  type LinkOffer,
} from '@/domain/clients/schemas';
import { listDuplicateKeys, listQueryTokens } from '@/domain/clients/search';
import {
  buildSegmentQuery,
  type ClientFilter,
  type SegmentBounds,
} from '@/domain/clients/segments';
import type { QuerySpec } from './core/query';

const MAX_DUPLICATE_COUNT = 4;
const MAX_LISTED_TAG_COUNT = 100;
const MAX_OFFER_COUNT = 10;
const NOTE_PAGE_SIZE = 10;

export function buildClientListQuery(
  businessId: string,
  filter: ClientFilter,
  bounds: SegmentBounds
): QuerySpec<Client> {
  const { where, orderBy } = buildSegmentQuery(businessId, filter, bounds);
  return { collection: clientCollection, where, orderBy: [orderBy] };
}

/** Covers archived clients too. Returns null for blank `searchText`. */
export function buildClientSearchQuery(
  businessId: string,
  searchText: string
): QuerySpec<Client> | null {
  const tokens = listQueryTokens(searchText);
  if (tokens.length === 0) return null;
  return {
    collection: clientCollection,
    where: [
      ['businessId', '==', businessId],
      ['searchTokens', 'array-contains-any', tokens],
    ],
    orderBy: [['sortName', 'asc']],
  };
}

/** Returns null while every field of `contact` is blank. */
export function buildDuplicatesQuery(
  businessId: string,
  contact: ClientContact
): QuerySpec<Client> | null {
  const keys = listDuplicateKeys(contact);
  if (keys.length === 0) return null;
  return {
    collection: clientCollection,
    where: [
      ['businessId', '==', businessId],
      ['duplicateKeys', 'array-contains-any', keys],
    ],
    limit: MAX_DUPLICATE_COUNT,
  };
}

export function buildClientTagsQuery(businessId: string): QuerySpec<ClientTag> {
  return {
    collection: clientTagCollection,
    where: [['businessId', '==', businessId]],
    limit: MAX_LISTED_TAG_COUNT,
  };
}

export function buildClientNotesQuery({ id, businessId }: Client): QuerySpec<ClientNote> {
  return {
    collection: clientNoteCollection,
    where: [
      ['businessId', '==', businessId],
      ['clientId', '==', id],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: NOTE_PAGE_SIZE,
  };
}

export function buildLinkOffersQuery(email: string, businessId?: string): QuerySpec<LinkOffer> {
  const where: QuerySpec<LinkOffer>['where'] = [['email', '==', email]];
  if (businessId) where.push(['businessId', '==', businessId]);
  return { collection: linkOfferCollection, where, limit: MAX_OFFER_COUNT };
}
