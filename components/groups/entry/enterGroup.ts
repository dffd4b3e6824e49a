import { router } from "expo-router";
import { groupAddress } from "../addresses";

/** Closes the form and shows the group, also when the form was opened by link and has nothing beneath it. */
export const enterGroup = (groupId: string): void => router.dismissTo(groupAddress(groupId));
