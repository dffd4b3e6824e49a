/**
 * The one module that reads claims and decides who sees which wish, claim and name. Nothing exported from
 * here tells a service whether something on the caller's own list is claimed.
 */
export {
  requireEditableItem,
  requireItemAccess,
  requireListAccess,
  requireManagedList,
  readPhoto,
  readWish,
} from "./access";
export type { ItemAccess, PhotoSubject } from "./access";
export { audienceViews, groupViews } from "./audience-views";
export { tellClaimers, tellOfEdit } from "./claimer-notices";
export { deleteClaimsOnList } from "./deleted-lists";
export { requireOwnClaim } from "./claim-access";
export { placeClaim, reviseClaim, withdrawClaim } from "./claiming";
export type { ClaimOutcome } from "./claiming";
export { reviseRecord } from "./gift-details";
export { readGiverList } from "./giver-list";
export { addGiver, joinClaim, removeGiver } from "./joint-gifts";
export { lossesBy } from "./losses";
export { hasGiftFor, movePurchases, releaseOwnShares } from "./moved-lists";
export { readMyClaims } from "./my-claims";
export { detachOutsiders, followEvent } from "./occasions";
export { askClaimers } from "./old-claims";
export { signallingOtherParents } from "./other-groups";
export { readListInGroup, readOwnerList, readReceived } from "./owner-list";
export { deleteRecord, forgetRecipients, retitleOwnPurchase, syncPurchases } from "./purchases";
export { settleClaims, signalReleased } from "./release";
export type { Departure } from "./release";
export {
  isInGroup,
  isListedFor,
  isOpenWish,
  isParentOf,
  listsOpenTo,
  seesList,
  sharedGroups,
  showsInGroup,
} from "./rules";
export { avatarUrlOf } from "./shapes";
export { recountClaims } from "./shares";
export { readGroupTallies, readPeople, readRoster } from "./summaries";
export {
  orderViews,
  signalClaimerRenamed,
  viewersOfList,
  watchersOfItems,
  viewersAffectedBy,
} from "./watchers";
