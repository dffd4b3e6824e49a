import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { backToGroups, groupAddress } from "../addresses";

/**
 * Closes the form, and opens the group once it has gone. In one step the group would take the place of Groups
 * in a browser's history, and Back would leave the app.
 */
export function useEnterGroup(): (groupId: string) => void {
  const entered = useRef<string>(undefined);
  useEffect(
    () => () => {
      const groupId = entered.current;
      // The router writes history after this render, from whatever state it then finds.
      if (groupId) setTimeout(() => router.push(groupAddress(groupId)));
    },
    [],
  );
  return (groupId) => {
    entered.current = groupId;
    backToGroups();
  };
}
