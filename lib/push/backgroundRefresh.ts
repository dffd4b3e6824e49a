import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { callApi } from "../api/client";
import { failedWith } from "../api/failure";
import { reportError } from "../device/crashReports";
import { activeAccount } from "../session/activeAccount";
import { followStoredAccount } from "../session/lifecycle";
import { announce } from "./announce";
import { remindOf } from "./remind";
import { reportDevice } from "./reportDevice";
import { pushService, REFRESH_TASK } from "./service";

async function refresh(): Promise<void> {
  // The system may have started the app for this alone, with no screen.
  await followStoredAccount();
  const account = activeAccount.get();
  if (!account || account.parentId) return;
  const me = await callApi("GET /me");
  if ((await pushService.permission()) !== "granted") return reportDevice(me, false);
  await announce((await callApi("GET /notices")).notices);
  await remindOf((await callApi("GET /events")).events, me);
}

defineTask(REFRESH_TASK, async () => {
  try {
    await refresh();
    return BackgroundTaskResult.Success;
  } catch (error) {
    // The session has ended, or turned out to be handed over.
    if (failedWith(error, "UNAUTHENTICATED", "CANCELLED")) await followStoredAccount();
    reportError(error);
    return BackgroundTaskResult.Failed;
  }
});
