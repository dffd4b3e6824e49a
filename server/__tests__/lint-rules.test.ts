import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { ESLint } from "eslint";

const eslint = new ESLint();

async function refusals(filePath: string, code: string): Promise<string> {
  const [result] = await eslint.lintText(code, { filePath });
  return result!.messages.map(({ message }) => message).join("\n");
}

const SECRECY = /Only server\/visibility may touch the claims table/;

describe("the lint rule that keeps the claims table to server/visibility", () => {
  const trespasses = [
    `export { claims } from "../db/schema/claims";`,
    `export * from "@/server/db/schema/claims";`,
    `export const table = import("../db/schema/claims");`,
    `export const query = "select count(*) from claims";`,
    `export const query = 'UPDATE "claims" SET changed = true';`,
    `export const query = 'insert into "public"."claims" values ($1)';`,
    "export const query = `select ${1} from items left join\n  claims on true`;",
    `export const query = "select 1 from items, claims where claims.item_id = items.id";`,
  ];

  for (const code of trespasses) {
    it(`refuses elsewhere, and allows there: ${JSON.stringify(code)}`, async () => {
      assert.match(await refusals("server/services/sample.ts", code), SECRECY);
      assert.equal(await refusals("server/visibility/sample.ts", code), "");
    });
  }

  it("refuses to let the schema's index pass the table on", async () => {
    assert.match(await refusals("server/db/schema/index.ts", `export * from "./claims";`), SECRECY);
  });

  it("lets the word be used in a sentence or a route", async () => {
    const code = `export const words = ["Removed from My claims", "/claims"];`;
    assert.equal(await refusals("server/routes/sample.ts", code), "");
  });
});

describe("the lint rules on the shape of the code", () => {
  const cases: [file: string, code: string, refusal: RegExp][] = [
    ["components/Sample.tsx", `export * from "@/server/settings";`, /components\/ may import hooks/],
    ["components/ui/Sample.tsx", `export * from "../lists/gifts";`, /know nothing of the features/],
    ["scripts/sample.ts", `export * from "../e2e/support/watch";`, /scripts\/ may import server/],
    ["shared/sample.ts", `export * from "express";`, /only date-fns and unicode-segmenter/],
    ["hooks/sample.ts", `export * from "zod";`, /zod is too large/],
    ["components/Sample.tsx", `export const tint = "#FF6B6B";`, /colours from constants/],
    ["server/sample.ts", `export type Loose = any;`, /Unexpected any/],
    ["server/sample.ts", `export const one = () => 1;`, /Missing return type/],
  ];

  for (const [file, code, refusal] of cases) {
    it(`refuses in ${file}: ${code}`, async () => assert.match(await refusals(file, code), refusal));
  }
});
