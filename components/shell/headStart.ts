// A slow phone needs a second to start React and the router. The web app keeps the line busy meanwhile.
import { groupQuery, groupsQuery } from "@/hooks/resources/groups";
import { wishListQuery } from "@/hooks/resources/lists";
import { peopleQuery } from "@/hooks/resources/people";
import { appQueryClient } from "@/lib/api/queryCache";
import { activeAccount } from "@/lib/session/activeAccount";
import { followStoredAccount } from "@/lib/session/lifecycle";
import { meQuery } from "@/lib/session/meQuery";
import { loadAccount } from "@/lib/session/tokenStore";
import { downloadScreens } from "./screensDownload";

function fetchFirstScreen(myId: string): void {
  const [, screen, id] = location.pathname.split("/");
  void appQueryClient.prefetchQuery(meQuery(myId));
  if (screen === "") {
    void appQueryClient.prefetchQuery(groupsQuery);
    void appQueryClient.prefetchQuery(peopleQuery);
  }
  if (screen === "groups" && id) void appQueryClient.prefetchQuery(groupQuery(id));
  if (screen === "lists" && id) void appQueryClient.prefetchQuery(wishListQuery(id));
  if (screen === "my-list") void appQueryClient.prefetchQuery(wishListQuery(myId));
}

/** For a stored account, asks for the signed-in screens and for the first one's data. It waits for no reply. */
export async function getHeadStart(): Promise<void> {
  if (!(await loadAccount().catch(() => null))) return;
  downloadScreens();
  await followStoredAccount();
  const account = activeAccount.get();
  if (account && !account.parentId) fetchFirstScreen(account.userId);
  // Lets the requests leave.
  await new Promise((resolve) => setTimeout(resolve));
}
