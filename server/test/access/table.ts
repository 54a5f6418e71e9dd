// Who gets what from each route and socket event. Each call is about Ana, or
// about something between Ana and Ben (see dev/src/driver/validCalls.ts).
//
//   guest      has no token
//   stranger   a member with no tie to either
//   blocked    Ben, after Ana has blocked him
//   suspended  Ben, after a moderator has suspended him
//   member     Ben, who is no moderator
//   moderator  a moderator with no tie to either
//
// An outcome is `ok`, a refusal's code, or `ignored`: a success that changes
// nothing. `ignored` and `not_found` must match the answer for an unknown id.

const ANYONE = {
  guest: 'ok',
  stranger: 'ok',
  blocked: 'ok',
  suspended: 'ok',
  member: 'ok',
  moderator: 'ok',
};
const SIGNED_IN = {
  ...ANYONE,
  guest: 'unauthenticated',
  suspended: 'unauthenticated',
};
const onlyBen = (others: string) => ({
  ...SIGNED_IN,
  stranger: others,
  moderator: others,
});

const WHOEVER_SEES_ANA = { ...SIGNED_IN, blocked: 'not_found' };
const BENS_OWN = onlyBen('not_found');
const BEN_UNTIL_BLOCKED = { ...BENS_OWN, blocked: 'not_found' };
/** A block cancels the session, which stays in Ben's Past. */
const BENS_OPEN_SESSION = { ...BENS_OWN, blocked: 'invalid_state' };
const UNDOES_BENS_OWN = { ...onlyBen('ignored'), blocked: 'ignored' };
const MODERATORS = {
  ...SIGNED_IN,
  stranger: 'forbidden',
  blocked: 'forbidden',
  member: 'forbidden',
};

export const ACCESS = {
  health: ANYONE,
  signUp: ANYONE,
  verifySignUp: ANYONE,
  signIn: { ...ANYONE, suspended: 'forbidden' },
  requestReset: ANYONE,
  verifyReset: { ...ANYONE, suspended: 'forbidden' },
  signInWithProvider: { ...ANYONE, suspended: 'forbidden' },
  signOut: SIGNED_IN,
  deleteAccount: SIGNED_IN,

  getMe: SIGNED_IN,
  saveProfile: SIGNED_IN,
  setReadyToday: SIGNED_IN,
  setVisibility: SIGNED_IN,

  uploadPhoto: SIGNED_IN,
  getPhotoFile: WHOEVER_SEES_ANA,
  orderPhotos: onlyBen('invalid_state'),
  deletePhoto: BENS_OWN,

  searchPlaces: SIGNED_IN,
  addGym: SIGNED_IN,
  listGymTwins: SIGNED_IN,
  listGymChains: SIGNED_IN,

  discover: SIGNED_IN,
  getMember: WHOEVER_SEES_ANA,
  skip: WHOEVER_SEES_ANA,
  undoSkip: UNDOES_BENS_OWN,
  getInvite: SIGNED_IN,
  renewInvite: SIGNED_IN,
  openInvite: WHOEVER_SEES_ANA,

  sendRequest: WHOEVER_SEES_ANA,
  listRequests: SIGNED_IN,
  getRequestAllowance: SIGNED_IN,
  acceptRequest: BEN_UNTIL_BLOCKED,
  declineRequest: BEN_UNTIL_BLOCKED,
  withdrawRequest: BEN_UNTIL_BLOCKED,

  listBuddies: SIGNED_IN,
  removeBuddy: UNDOES_BENS_OWN,
  listPastChats: SIGNED_IN,
  getChat: BEN_UNTIL_BLOCKED,
  listMessages: BEN_UNTIL_BLOCKED,
  message: BEN_UNTIL_BLOCKED,
  typing: BEN_UNTIL_BLOCKED,
  read: BEN_UNTIL_BLOCKED,

  getPlanHints: BEN_UNTIL_BLOCKED,
  proposeSession: BEN_UNTIL_BLOCKED,
  listSessions: SIGNED_IN,
  getAgenda: SIGNED_IN,
  getSession: BENS_OWN,
  getCalendarFile: BENS_OWN,
  confirmSession: BENS_OPEN_SESSION,
  declineSession: BENS_OPEN_SESSION,
  moveSession: BENS_OPEN_SESSION,
  cancelSession: BENS_OWN,
  markDone: BENS_OWN,
  setReminder: BENS_OWN,
  getRewards: SIGNED_IN,

  block: WHOEVER_SEES_ANA,
  listBlocks: SIGNED_IN,
  unblock: UNDOES_BENS_OWN,
  report: WHOEVER_SEES_ANA,
  listReports: MODERATORS,
  getReport: MODERATORS,
  decideReport: MODERATORS,
  listRestrictions: MODERATORS,
  restoreMember: MODERATORS,

  registerDevice: SIGNED_IN,
  unregisterDevice: SIGNED_IN,
  getNoticeSwitches: SIGNED_IN,
  setNoticeSwitches: SIGNED_IN,
};
