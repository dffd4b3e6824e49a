import assert from "node:assert/strict";
import { test } from "node:test";
import type { Me } from "@shared/api";
import { reminderReach } from "../reminderReach";

const READER = {
  notifyEvents: true,
  mailReminders: true,
  emailProven: true,
  needsEmail: false,
  phoneReminds: false,
};

test("the line about reminders promises only what a phone or the server will send", () => {
  for (const [changes, permission, sendsMail, text] of [
    [{}, "unsupported", true, /come by email/],
    [{}, "denied", true, /come by email/],
    [{}, "granted", true, /come to this device/],
    [{ phoneReminds: true }, "unsupported", true, /come to your phone app/],
    [{ phoneReminds: true }, "denied", false, /come to your other device/],
    [{ notifyEvents: false }, "granted", true, /reminders are off/],
    [{ mailReminders: false }, "askable", true, /emails are off/],
    [{ emailProven: false }, "unsupported", true, /^Confirm/],
    [{ emailProven: false, needsEmail: true }, "unsupported", true, /^Give your own address/],
    [{ emailProven: false }, "unsupported", false, /sends no email/],
    [{}, "denied", false, /only in Events/],
  ] as const)
    assert.match(reminderReach({ ...READER, ...changes } as Me, permission, sendsMail)!.text, text);
  assert.equal(reminderReach(READER as Me, "unsupported", undefined), null);
});
