// What each kind of caller gets for the valid request of the callable's scenario: `allowed` or a
// refusal code.
//
// `others` stands for every signed-in caller that a row omits. A signed-out caller gets
// `unauthenticated` unless the row says otherwise. `holder` is the account that the booking,
// membership, post or other object of the request belongs to.

const ANYONE = { signedOut: 'allowed', others: 'allowed' };
const SIGNED_IN = { others: 'allowed' };
const OWNER = { owner: 'allowed', others: 'forbidden' };
const MANAGERS = { ...OWNER, manager: 'allowed' };
const SESSION_STAFF = { ...MANAGERS, instructor: 'allowed', otherInstructor: 'not_your_session' };

export const CALLABLE_POLICY = {
  // Accounts
  requestSignInCode: ANYONE,
  verifySignInCode: ANYONE,
  setAvatar: SIGNED_IN,
  refreshStaffName: SIGNED_IN,
  askCoach: SIGNED_IN,
  deleteAccount: {
    owner: 'owns_open_business',
    otherOwner: 'owns_open_business',
    others: 'allowed',
  },
  listDeletedAccounts: ANYONE,

  // Community
  createPost: SIGNED_IN,
  setLike: SIGNED_IN,
  addComment: SIGNED_IN,
  reportPost: SIGNED_IN,
  createStory: SIGNED_IN,
  createGroup: SIGNED_IN,
  joinGroup: SIGNED_IN,
  deletePost: { holder: 'allowed', others: 'forbidden' },
  deleteComment: { holder: 'allowed', others: 'forbidden' },
  deleteStory: { holder: 'allowed', others: 'forbidden' },
  answerJoinRequest: { holder: 'allowed', others: 'forbidden' },
  leaveGroup: { holder: 'allowed', others: 'not_group_member' },
  reviewPost: { moderator: 'allowed', others: 'forbidden' },

  // A member's own bookings and memberships
  bookSession: SIGNED_IN,
  joinWaitlist: SIGNED_IN,
  leaveWaitlist: { holder: 'allowed', others: 'not_on_waitlist' },
  cancelBooking: { holder: 'allowed', others: 'not_found' },
  confirmBookingPayment: { holder: 'allowed', others: 'invalid_receipt' },
  redeemReceipt: { holder: 'allowed', others: 'invalid_receipt' },
  changeMyMembership: { holder: 'allowed', others: 'not_found' },
  retryRenewal: { holder: 'allowed', others: 'not_found' },
  answerLinkOffer: { holder: 'allowed', others: 'not_found' },

  // Rosters
  checkIn: SESSION_STAFF,
  setAttendance: SESSION_STAFF,
  markRemainingNoShows: SESSION_STAFF,
  cancelClientBooking: SESSION_STAFF,

  // Business profile and catalogue
  createBusiness: SIGNED_IN,
  updateBusiness: MANAGERS,
  setBusinessPhotos: MANAGERS,
  setClosedDates: MANAGERS,
  saveActivity: MANAGERS,
  saveFacility: MANAGERS,
  publishClass: MANAGERS,
  updateSession: MANAGERS,
  getSessionImpact: MANAGERS,
  cancelSession: MANAGERS,
  cancelSessionBatch: MANAGERS,
  cancelSeries: MANAGERS,
  savePlan: MANAGERS,
  setPlanArchived: MANAGERS,

  // Clients
  saveClient: MANAGERS,
  setClientArchived: MANAGERS,
  inviteClient: MANAGERS,
  unlinkClient: MANAGERS,
  mergeClients: MANAGERS,
  addClientNote: MANAGERS,
  deleteClientNote: MANAGERS,
  importClients: MANAGERS,
  exportClients: MANAGERS,

  // Money
  bookWalkIn: MANAGERS,
  sellPlan: MANAGERS,
  changeClientMembership: MANAGERS,
  settleDeskRefund: MANAGERS,
  connectPayouts: OWNER,
  exportFinances: OWNER,

  // Staff and ownership
  inviteStaff: OWNER,
  revokeInvitation: OWNER,
  changeStaffRole: OWNER,
  removeStaff: OWNER,
  getStaffMonth: OWNER,
  offerOwnership: OWNER,
  closeBusiness: OWNER,
  answerInvitation: { invited: 'allowed', others: 'not_found' },
  // The offer is made to the instructor.
  answerOwnershipOffer: {
    instructor: 'allowed',
    otherInstructor: 'not_found',
    manager: 'not_found',
    owner: 'not_found',
    others: 'forbidden',
  },
  leaveBusiness: {
    instructor: 'allowed',
    otherInstructor: 'allowed',
    manager: 'allowed',
    owner: 'owner_required',
    others: 'forbidden',
  },
};
