import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { openApiText } from "@/scripts/lib/openapi";

const reference = readFileSync("docs/openapi.json", "utf8");

test("the API reference matches the route table", () => {
  assert.deepEqual(JSON.parse(reference), JSON.parse(openApiText()), "Run `npm run docs:api`.");
});

test("every schema that the reference points to is in it", () => {
  const { schemas } = JSON.parse(reference).components;
  const named = [...reference.matchAll(/#\/components\/schemas\/(\w+)/g)].map(([, name]) => name);
  assert.deepEqual([...new Set(named)].sort(), Object.keys(schemas).sort());
});
