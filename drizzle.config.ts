import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: ["./server/db/schema/index.ts", "./server/db/schema/claims.ts"],
  out: "./migrations",
});
