import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import { format } from "date-fns/format";
import type { GroupEvent } from "../api";
import { calendarDate, nextOccurrence, upcomingEvents } from "../occurrences";
import { remindersFor } from "../reminders";

// The furthest behind and ahead, half-hour offsets, and clocks that change at midnight.
const ZONES = [
  "UTC",
  "Pacific/Pago_Pago",
  "America/Los_Angeles",
  "America/New_York",
  "America/Santiago",
  "Europe/London",
  "Asia/Kolkata",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Kiritimati",
];

let made = 0;
const occasion = (date: string, rest: Partial<GroupEvent> = {}): GroupEvent => ({
  id: `event-${(made += 1)}`,
  groupId: "family",
  groupName: "Family",
  title: "Party",
  date,
  type: "other",
  yearly: false,
  personId: null,
  personName: null,
  fromProfile: false,
  canEdit: true,
  ...rest,
});
const birthday = (date: string, rest: Partial<GroupEvent> = {}) =>
  occasion(date, { type: "birthday", yearly: true, ...rest });

/** Takes and gives times as the local clock shows them. */
const remindedAt = (now: string, ...occasions: GroupEvent[]) =>
  remindersFor(occasions, new Date(now)).map(({ kind, at }) => `${format(at, "yyyy-MM-dd HH:mm")} ${kind}`);

for (const zone of ZONES)
  describe(`dates in ${zone}`, () => {
    beforeEach(() => void (process.env.TZ = zone));

    test("today is the local date from midnight to midnight", () => {
      assert.equal(calendarDate(new Date("2027-12-09T00:00")), "2027-12-09");
      assert.equal(calendarDate(new Date("2027-12-09T23:59")), "2027-12-09");
    });

    test("a birthday on 2015-12-09 falls on 9 December", () => {
      const kit = birthday("2015-12-09");
      assert.equal(nextOccurrence(kit, "2027-01-06"), "2027-12-09");
      assert.equal(nextOccurrence(kit, "2027-12-09"), "2027-12-09");
      assert.equal(nextOccurrence(kit, "2027-12-10"), "2028-12-09");
    });

    test("events are sorted by next occurrence, without one-offs that have passed", () => {
      const events = [birthday("1990-01-05"), occasion("2027-01-05"), occasion("2027-06-01")];
      const dates = upcomingEvents(events, "2027-01-06").map(({ nextDate }) => nextDate);
      assert.deepEqual(dates, ["2027-06-01", "2028-01-05"]);
    });

    test("reminders stay at 09:00 across a change of the clocks", () => {
      for (const [weekBefore, day] of [
        ["2027-03-08", "2027-03-15"],
        ["2027-03-28", "2027-04-04"],
        ["2027-08-29", "2027-09-05"],
        ["2027-10-26", "2027-11-02"],
      ] as const)
        assert.deepEqual(remindedAt("2027-01-06T12:00", occasion(day)), [
          `${weekBefore} 09:00 week`,
          `${day} 09:00 day`,
        ]);
    });

    test("a yearly 29 February reminds on 21 and 28 February, and in a leap year on 22 and 29", () => {
      const leapling = birthday("2016-02-29");
      assert.deepEqual(remindedAt("2027-01-06T12:00", leapling), [
        "2027-02-21 09:00 week",
        "2027-02-28 09:00 day",
      ]);
      assert.deepEqual(remindedAt("2027-03-01T12:00", leapling), [
        "2028-02-22 09:00 week",
        "2028-02-29 09:00 day",
      ]);
    });

    test("a reminder whose time has passed is left out", () => {
      const party = occasion("2027-05-10");
      assert.equal(remindedAt("2027-05-03T08:59", party).length, 2);
      assert.deepEqual(remindedAt("2027-05-03T09:00", party), ["2027-05-10 09:00 day"]);
      assert.deepEqual(remindedAt("2027-05-10T08:59", party), ["2027-05-10 09:00 day"]);
      assert.deepEqual(remindedAt("2027-05-10T09:00", party), []);
    });

    test("next year's reminder replaces one that has passed", () => {
      const newYear = occasion("2020-01-03", { yearly: true });
      assert.deepEqual(remindedAt("2027-01-01T12:00", newYear), [
        "2027-01-03 09:00 day",
        "2027-12-27 09:00 week",
      ]);
      assert.deepEqual(remindedAt("2027-01-03T12:00", newYear), [
        "2027-12-27 09:00 week",
        "2028-01-03 09:00 day",
      ]);
    });

    test("a yearly event does not remind before its first year", () => {
      assert.deepEqual(remindedAt("2027-01-06T12:00", occasion("2029-06-10", { yearly: true })), [
        "2029-06-03 09:00 week",
        "2029-06-10 09:00 day",
      ]);
    });
  });

test("09:00 in New York is 14:00 UTC on 8 March 2027 and 13:00 UTC on the 15th", () => {
  process.env.TZ = "America/New_York";
  const moments = remindersFor([occasion("2027-03-15")], new Date("2027-01-06T12:00"));
  assert.deepEqual(
    moments.map(({ at }) => at.toISOString()),
    ["2027-03-08T14:00:00.000Z", "2027-03-15T13:00:00.000Z"],
  );
});

test("one person's birthday entered in two groups reminds once", () => {
  const count = (...occasions: GroupEvent[]) => remindedAt("2027-01-06T12:00", ...occasions).length;
  const kit = birthday("2015-12-09", { personId: "kit", title: "Kit's birthday" });
  assert.equal(count(kit, birthday("2027-12-09", { personId: "kit", groupId: "cousins" })), 2);
  assert.equal(
    count(birthday("1950-04-01", { title: "Gran" }), birthday("2027-04-01", { title: "gran" })),
    2,
  );
  assert.equal(count(kit, birthday("2015-12-09", { personId: "twin", title: kit.title })), 4);
  assert.equal(count(kit, occasion("2027-12-09", { personId: "kit" })), 4);
});

test("one occasion reminds once across groups, and each title within a group keeps its reminder", () => {
  const onTheDay = (...events: GroupEvent[]) =>
    remindersFor(events, new Date("2027-12-08T12:00")).map(({ event }) => event.title);
  const forKit = (title: string, groupId = "family") =>
    birthday("2027-12-09", { personId: "kit", title, groupId, yearly: false });

  assert.deepEqual(onTheDay(forKit("Lunch"), forKit("Party")), ["Lunch", "Party"]);
  assert.deepEqual(onTheDay(forKit("Kit", "cousins"), forKit("Lunch"), forKit("Party")), ["Lunch", "Party"]);
  assert.deepEqual(onTheDay(forKit("Lunch"), forKit("Party", "cousins")), ["Lunch"]);
  assert.deepEqual(onTheDay(forKit("Party"), forKit("party")), ["Party"]);
  const fair = (groupId: string) => occasion("2027-12-09", { title: "Fair", groupId });
  assert.deepEqual(onTheDay(fair("family"), fair("cousins")), ["Fair"]);
});
