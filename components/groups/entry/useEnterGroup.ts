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
      if (entered.current) router.push(groupAddress(entered.current));
    },
    [],
  );
  return (groupId) => {
    entered.current = groupId;
    backToGroups();
  };
}
