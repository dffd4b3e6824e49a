import { useEffect } from "react";
import { useMe } from "@/context/session";
import { callApi } from "@/lib/api/client";
import { useIsOffline } from "@/lib/api/connectivity";
import { reportError } from "@/lib/device/crashReports";
import { announce } from "@/lib/push/announce";
import { remindOf } from "@/lib/push/remind";
import { reportDevice } from "@/lib/push/reportDevice";
import { pushService } from "@/lib/push/service";
import { activeAccount } from "@/lib/session/activeAccount";
import { usePreferences } from "@/lib/session/preferences";
import { dispatchSession } from "@/lib/session/store";
import { useStoreValue } from "@/lib/utils/store";
import { useGroupEvents } from "../resources/events";
import { useGroups } from "../resources/groups";
import { useNotices } from "../resources/notices";
import { askToNotify, useNotificationPermission } from "./notificationPermission";

async function registerDevice(): Promise<void> {
  const pushToken = await pushService.register();
  if (pushToken) await callApi("PATCH /me", { body: { pushToken } });
}

/** The server keeps a token for each session. */
function useDeviceRegistration(): void {
  const session = useStoreValue(activeAccount)?.token;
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
  const events = useGroupEvents().data;
  // `checkedAt` moves on each return to the front, when the date or the time zone may be another.
  const { data: permission, dataUpdatedAt: checkedAt } = useNotificationPermission();
  useEffect(() => {
    if (events && permission === "granted") remindOf(events, me).catch(reportError);
    if (permission && permission !== "granted") reportDevice(me, false).catch(reportError);
  }, [events, me, permission, checkedAt]);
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
  useEffect(
    () => pushService.onMessage(({ path }) => dispatchSession({ type: "redirectRequested", path })),
    [],
  );
}
