/** The conditions under which a route answers a handed-over session. See `forChild` in route.ts. */
import type { Audience } from "@shared/api";

export const isOwnList = ({ params }: { params: { ownerId: string } }, childId: string): boolean =>
  params.ownerId === childId;

/** Who sees a wish is for the parents to say. */
export const leavesAudience = ({ body }: { body: Partial<Audience> }): boolean => body.groupIds === undefined;

/** On a new wish, null is the default. */
export const addsOwnWish = (
  input: { params: { ownerId: string }; body: Partial<Audience> },
  childId: string,
): boolean => isOwnList(input, childId) && !input.body.groupIds && !input.body.alsoGroupIds?.length;
