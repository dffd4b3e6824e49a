import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { z } from "zod";
import { createLog } from "../lib/log";
import { ROUTE_TABLE } from "../routes";
import { send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const RUNS_PER_ROUTE = 40;

const awkwardText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 12 }),
  fc.constantFrom(
    "\0",
    "\ud800",
    "a\0b",
    "",
    " ",
    "0000-01-01",
    "2027-02-30",
    "'; --",
    "{a,b}",
    "%",
    "x".repeat(5000),
  ),
);

async function world() {
  const [ann, bo] = await server.people("Ann", "Bo");
  const kit = await ann.addChild("Kit");
  const group = await ann.createGroup("Family", [bo]);
  const [own, theirs] = [await ann.addWish("Mine"), await bo.addWish("Theirs")];
  await ann.claim(theirs);
  const valid = {
    ...{
      email: ann.email,
      password: ann.password,
      currentPassword: ann.password,
      token: "abc",
      code: "123456",
    },
    ...{
      name: "Name",
      displayName: "Name",
      title: "Title",
      url: "https://shop.example",
      note: "Note",
      priceText: "1",
    },
    ...{
      groupId: group.id,
      groupIds: [group.id],
      childIds: [kit.id],
      itemIds: [own.id],
      personId: kit.id,
      upToId: own.id,
    },
    ...{
      date: "2027-12-25",
      birthday: "2020-01-01",
      type: "other",
      yearly: true,
      anonymous: true,
      status: "claimed",
      open: true,
      count: 1,
      quantity: 2,
      partnerId: bo.id,
    },
    ...{ role: "admin", claim: { anonymous: true }, background: "mint", size: "thumb", today: "2027-01-01" },
  };
  const event = await ann.addEvent(valid);
  const idsByPrefix = {
    groups: [group.id],
    items: [own.id, theirs.id],
    children: [kit.id],
    events: [event.id],
  };
  return { ann, valid, idsByPrefix, anyone: [ann.id, bo.id, kit.id] };
}

const fieldsOf = (schema?: z.ZodType) =>
  schema ? Object.keys(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }).properties) : [];

for (const route of ROUTE_TABLE) {
  test(`${route.name} answers generated bad input without a 500`, async () => {
    const { ann, valid, idsByPrefix, anyone } = await world();
    const mostlyValid = (schema, junk) =>
      fc.record(
        Object.fromEntries(
          fieldsOf(schema).map((field) => [
            field,
            fc.oneof({ arbitrary: fc.constant(valid[field]), weight: 3 }, junk),
          ]),
        ),
      );
    const junk = fc.oneof(
      awkwardText,
      fc.jsonValue({ maxDepth: 2 }),
      fc.array(fc.oneof(fc.uuid(), awkwardText)),
    );
    const idFrom = (ids) =>
      fc.oneof(
        { arbitrary: fc.constantFrom(...ids), weight: 6 },
        fc.uuid(),
        fc.constantFrom("%00", "%E0%A4%A", "null"),
      );
    const request = fc.record({
      ids: fc.tuple(idFrom(idsByPrefix[route.path.split("/")[1]] ?? anyone), idFrom(anyone)),
      query: mostlyValid(route.query, awkwardText),
      body: fc.oneof({ arbitrary: mostlyValid(route.body, junk), weight: 6 }, junk, fc.uint8Array()),
    });

    const answersCleanly = async ({ ids, query, body }) => {
      const unused = [...ids];
      const path = `${route.path.replace(/:\w+/g, () => unused.shift())}?${new URLSearchParams(query)}`;
      const reply = await send(ann, `${route.method} ${path}`, route.method === "GET" ? undefined : body);
      assert.ok(reply.status < 500, JSON.stringify(reply.body));
      assert.equal(reply.headers.get("Cache-Control"), "no-store");
    };
    await fc.assert(fc.asyncProperty(request, answersCleanly), { seed: 1225, numRuns: RUNS_PER_ROUTE });
  });
}

test("a logged failure holds no address, token or wish text", async () => {
  const lines = [];
  const secret = "ann@example.test wants boots\n    at the shop";
  const error = await server.backend.pool.query("select $1::int", [secret]).catch((failure) => failure);
  assert.match(error.message, /boots/);
  createLog("info", { write: (line) => lines.push(line) }).error(
    { error: new Error(secret, { cause: error }) },
    "Failed",
  );
  assert.match(lines.join(), /22P02/);
  assert.doesNotMatch([...lines, ...server.logLines].join(), /@example|boots|the shop|Bearer/);
});
