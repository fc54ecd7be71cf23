import { SIGNED_IN_KINDS as SIGNED_IN } from '@/test/support/createCallers';

// Who may do what from a device. Every caller and operation that a row omits is denied.
//
// where                   selects the row's document among those of `createDocuments`
// get                     who reads it by ID
// listBy                  who finds it with equality filters on the named fields
// listAll                 who lists the collection without a filter
// create, update, delete  who writes it; an update applies `changes`

const NOBODY = [];
const MEMBER = ['member'];
const MODERATOR = ['moderator'];
const OWNER = ['owner'];
const MANAGERS = ['manager', 'owner'];
const SESSION_STAFF = ['instructor', ...MANAGERS];

/** No role in the member's club gives access to these. */
const personalData = [
  ...[
    'routines',
    'workoutLogs',
    'customExercises',
    'goals',
    'weightEntries',
    'foods',
    'mealEntries',
  ].map((collection) => ({
    collection,
    get: MEMBER,
    listBy: { userId: MEMBER },
    create: MEMBER,
    update: MEMBER,
  })),
  { collection: 'preferences', get: MEMBER, create: MEMBER, update: MEMBER },
  { collection: 'clockProbes', get: MEMBER, create: MEMBER, update: MEMBER },
  {
    collection: 'coachMessages',
    get: MEMBER,
    listBy: { userId: MEMBER },
    changes: { role: 'coach' },
  },
  {
    collection: 'notices',
    where: { userId: 'member' },
    get: MEMBER,
    listBy: { userId: MEMBER },
    update: MEMBER,
    changes: { readAt: 1 },
  },
];

const publicData = [
  {
    collection: 'users',
    where: { id: 'member' },
    get: SIGNED_IN,
    listBy: { searchName: SIGNED_IN },
    listAll: SIGNED_IN,
    create: MEMBER,
    update: MEMBER,
  },
  {
    collection: 'businesses',
    where: { id: 'club' },
    get: SIGNED_IN,
    listBy: { status: SIGNED_IN },
    listAll: SIGNED_IN,
    changes: { payoutsEnabled: false },
  },
  ...['activities', 'facilities', 'sessions', 'plans'].map((collection) => ({
    collection,
    get: SIGNED_IN,
    listBy: { businessId: SIGNED_IN },
    listAll: SIGNED_IN,
  })),
];

const clientData = [
  // These hold the staff's notes and tags about the member, so the member cannot read them.
  {
    collection: 'clients',
    where: { userId: 'member' },
    get: MANAGERS,
    listBy: { businessId: MANAGERS, userId: NOBODY },
  },
  ...['clientNotes', 'clientTags'].map((collection) => ({
    collection,
    get: MANAGERS,
    listBy: { businessId: MANAGERS },
  })),
  {
    collection: 'linkOffers',
    where: { email: 'stranger@example.com' },
    get: ['stranger'],
    listBy: { email: ['stranger'], businessId: NOBODY },
  },
  ...['bookings', 'waitlistEntries'].map((collection) => ({
    collection,
    where: { userId: 'member' },
    get: [...MEMBER, ...SESSION_STAFF],
    listBy: {
      userId: MEMBER,
      businessId: MANAGERS,
      'businessId, clientId': MANAGERS,
      'businessId, sessionId': SESSION_STAFF,
    },
  })),
  ...['memberships', 'creditLedger'].map((collection) => ({
    collection,
    get: [...MEMBER, ...MANAGERS],
    listBy: { userId: MEMBER, businessId: MANAGERS },
  })),
];

const money = [
  {
    collection: 'payments',
    where: { userId: 'member' },
    get: [...MEMBER, ...OWNER],
    listBy: { userId: MEMBER, businessId: OWNER },
  },
  {
    collection: 'payments',
    where: { settlement: 'owed' },
    get: MANAGERS,
    listBy: { 'businessId, settlement': MANAGERS, settlement: NOBODY },
  },
  { collection: 'revenueTotals', get: OWNER, listBy: { businessId: OWNER } },
  { collection: 'auditEntries', get: OWNER, listBy: { businessId: OWNER } },
];

const roles = [
  {
    collection: 'staff',
    where: { userId: 'instructor' },
    get: ['instructor', ...MANAGERS],
    listBy: { 'userId, status': ['instructor'], 'businessId, status': MANAGERS },
    changes: { role: 'manager' },
  },
  {
    collection: 'staff',
    where: { status: 'invited' },
    get: ['invited', ...OWNER],
    listBy: { 'email, status': ['invited'], 'businessId, status': OWNER },
    changes: { status: 'active' },
  },
  {
    collection: 'ownershipOffers',
    where: { userId: 'instructor' },
    get: ['instructor', ...OWNER],
    listBy: { userId: ['instructor'] },
  },
];

/** The member wrote every post and owns the private group, which the stranger has asked to join. */
const community = [
  {
    collection: 'posts',
    where: { id: 'public-post' },
    get: SIGNED_IN,
    listBy: { 'authorId, visibility, hidden': SIGNED_IN },
  },
  {
    collection: 'posts',
    where: { id: 'private-post' },
    get: MEMBER,
    listBy: { 'groupId, visibility, hidden': MEMBER, 'authorId, hidden': NOBODY },
  },
  {
    collection: 'posts',
    where: { id: 'hidden-post' },
    get: MODERATOR,
    listBy: { hidden: MODERATOR },
    changes: { hidden: false },
  },
  ...Object.entries({
    'public-post': SIGNED_IN,
    'private-post': MEMBER,
    'hidden-post': MODERATOR,
  }).flatMap(([postId, readers]) => [
    { collection: 'comments', where: { postId }, get: readers, listBy: { postId: readers } },
    { collection: 'images', where: { parentId: postId }, get: readers },
  ]),
  ...['user', 'business', 'story'].map((parentType) => ({
    collection: 'images',
    where: { parentType },
    get: SIGNED_IN,
  })),
  { collection: 'stories', get: SIGNED_IN, listBy: { authorId: SIGNED_IN }, listAll: SIGNED_IN },
  { collection: 'likes', get: MEMBER, listBy: { 'postId, userId': MEMBER, postId: NOBODY } },
  { collection: 'reports', get: MODERATOR, listBy: { targetId: MODERATOR }, listAll: MODERATOR },
  { collection: 'groups', get: SIGNED_IN, listBy: { id: SIGNED_IN }, listAll: SIGNED_IN },
  {
    collection: 'groupMembers',
    where: { userId: 'stranger' },
    get: ['stranger', ...MEMBER],
    listBy: { userId: ['stranger'], 'groupId, status': MEMBER },
  },
  {
    collection: 'follows',
    get: MEMBER,
    listBy: { followerId: MEMBER, followeeId: NOBODY },
    create: MEMBER,
    update: MEMBER,
    delete: MEMBER,
  },
];

export const SERVER_ONLY_COLLECTIONS = [
  'coachQuotas',
  'completedRequests',
  'deletedAccounts',
  'facilityLocks',
  'importReceipts',
  'mailOutbox',
  'pendingAccountDeletions',
  'pendingBusinessSyncs',
  'pendingCascades',
  'pendingClosures',
  'pendingSessionCancellations',
  'rateLimits',
  'sessionSeries',
  'signInCodes',
  'unappliedCharges',
];

export const COLLECTION_POLICY = [
  ...personalData,
  ...publicData,
  ...clientData,
  ...money,
  ...roles,
  ...community,
  ...SERVER_ONLY_COLLECTIONS.map((collection) => ({ collection, where: { id: 'sample' } })),
];
