import type { Claim, ClaimChanges, ClaimInput, ShareInput } from "@shared/api";
import type { Caller } from "../backend";
import { change } from "../db/change";
import {
  addGiver,
  deleteRecord,
  joinClaim,
  placeClaim,
  removeGiver,
  reviseClaim,
  setRecordGiven,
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

export const editRecord = (caller: Caller, id: string, given: boolean): Promise<void> =>
  change(caller, id, (edit) => setRecordGiven(edit, id, given));

export const removeRecord = (caller: Caller, id: string): Promise<void> =>
  change(caller, id, (removal) => deleteRecord(removal, id));
