import type { Claim, ClaimChanges, ClaimInput, GiftChanges, ShareInput } from "@shared/api";
import type { Caller } from "../backend";
import { change } from "../db/change";
import {
  addGiver,
  askClaimers,
  deleteRecord,
  joinClaim,
  placeClaim,
  removeGiver,
  reviseClaim,
  reviseRecord,
  withdrawClaim,
  type ClaimOutcome,
} from "../visibility";

export const claimItem = (caller: Caller, itemId: string, input: ClaimInput): Promise<ClaimOutcome> =>
  change(caller, itemId, (claiming) => placeClaim(claiming, itemId, input));

export const editClaim = (caller: Caller, itemId: string, changes: ClaimChanges): Promise<Claim> =>
  change(caller, itemId, (edit) => reviseClaim(edit, itemId, changes));

export const unclaimItem = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, itemId, (removal) => withdrawClaim(removal, itemId));

export const joinItem = (caller: Caller, itemId: string, input: ShareInput): Promise<Claim> =>
  change(caller, itemId, (joining) => joinClaim(joining, itemId, input));

export const giveWith = (caller: Caller, itemId: string, userId: string): Promise<Claim> =>
  change(caller, itemId, (adding) => addGiver(adding, itemId, userId));

export const stopGivingWith = (caller: Caller, itemId: string, userId: string): Promise<void> =>
  change(caller, itemId, (removal) => removeGiver(removal, itemId, userId));

export const askAboutClaim = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, itemId, (asking) => askClaimers(asking, itemId));

export const editRecord = (caller: Caller, id: string, changes: GiftChanges): Promise<void> =>
  change(caller, id, (edit) => reviseRecord(edit, id, changes));

export const removeRecord = (caller: Caller, id: string): Promise<void> =>
  change(caller, id, (removal) => deleteRecord(removal, id));
