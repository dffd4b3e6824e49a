import { useEffect } from "react";
import { useMe } from "@/context/session";
import { activeAccount } from "@/lib/activeAccount";
import { destination } from "@/lib/arrival";
import { useCell } from "@/lib/cell";
import { useIsOffline } from "@/lib/connectivity";
import { reportError } from "@/lib/crashReports";
import { http } from "@/lib/http";
import { usePreferences } from "@/lib/preferences";
import { announce } from "@/lib/push/announce";
import { remindOf } from "@/lib/push/remind";
import { pushService } from "@/lib/push/service";
import { useOccasions } from "./events";
import { useGroups } from "./groups";
import { useNotices } from "./notices";
import { askToNotify, useNotificationPermission } from "./notificationPermission";

async function registerDevice(): Promise<void> {
  const pushToken = await pushService.register();
  if (pushToken) await http.patch("/me", { pushToken });
}

/** The server keeps a token for each session. */
function useDeviceRegistration(): void {
  const session = useCell(activeAccount)?.token;
  const offline = useIsOffline();
  useEffect(() => {
    if (session && !offline) registerDevice().catch(reportError);
  }, [session, offline]);
}

/** Asks once, and not before the first group: until then there is nothing to hear about. */
function useFirstPrompt(): void {
  const askable = useNotificationPermission().data === "askable";
  const inGroup = Boolean(useGroups().data?.length);
  const { askedToNotify } = usePreferences();
  useEffect(() => {
    if (askable && inGroup && !askedToNotify) askToNotify();
  }, [askable, inGroup, askedToNotify]);
}

function useReminders(): void {
  const me = useMe();
  const occasions = useOccasions().data;
  // `checkedAt` moves on each return to the front, when the date or the time zone may be another.
  const { data: permission, dataUpdatedAt: checkedAt } = useNotificationPermission();
  useEffect(() => {
    if (occasions && permission === "granted") remindOf(occasions, me).catch(reportError);
  }, [occasions, me, permission, checkedAt]);
}

function useAnnouncements(): void {
  const notices = useNotices().data?.notices;
  useEffect(() => {
    if (notices) announce(notices).catch(reportError);
  }, [notices]);
}

/** Keeps the device's notifications in step with the account, and opens what is tapped. */
export function useNotifications(): void {
  useDeviceRegistration();
  useFirstPrompt();
  useReminders();
  useAnnouncements();
  useEffect(() => pushService.onMessage(({ path }) => destination.set(path)), []);
}
