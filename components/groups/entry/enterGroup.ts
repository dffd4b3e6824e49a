import { router } from "expo-router";
import { groupAddress } from "../addresses";

/** Closes the form and shows the group, with Groups beneath it even when the form was opened by link. */
export const enterGroup = (groupId: string): void =>
  router.dismissTo(groupAddress(groupId), { withAnchor: true });
