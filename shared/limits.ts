/** Text limits count what a person sees as one character. */
export const LIMITS = {
  personName: 50,
  groupName: 50,
  groupDescription: 200,
  title: 120,
  note: 500,
  priceText: 30,
  about: 1000,
  claimNote: 200,
  quantity: 99,
  link: 4096,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  membersPerGroup: 2000,
  eventsPerGroup: 5000,
  wishesPerList: 1000,
  ideasPerList: 1000,
  /** In one change of audience, during which all other writes wait. */
  wishesTimesGroups: 20_000,
  childrenPerParent: 50,
  jsonBytes: 100 * 1024,
  /** A pasted list or a file. */
  listBytes: 1024 * 1024,
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 100_000_000,
  pageSize: 30,
  /** A list with fewer wishes than this can be nudged. */
  sparseList: 3,
  childLinkDays: 7,
  nudgeDays: 7,
  /** After this long without a purchase, other givers can ask about a claim. */
  oldClaimDays: 60,
  signInLinkMinutes: 30,
  signInCodeTries: 5,
} as const;
