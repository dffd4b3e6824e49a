import { sql } from "drizzle-orm";
import type { ClientRateLimitInfo, Options, Store } from "express-rate-limit";
import { digest } from "../lib/secrets";
import { onlyRow, prepared, type Db } from "./statement";

const countAttempt = prepared(
  { keyHash: "text", windowMs: "int" },
  ({ keyHash, windowMs }) => sql<ClientRateLimitInfo>`
    insert into attempts as old (key_hash, count, expires_at)
    values (${keyHash}, 1, now() + ${windowMs} * interval '1 millisecond')
    on conflict (key_hash) do update set
      count = case when old.expires_at > now() then old.count + 1 else 1 end,
      expires_at = case when old.expires_at > now() then old.expires_at else excluded.expires_at end
    returning count as "totalHits", expires_at as "resetTime"`,
);

const forgive = prepared(
  { keyHash: "text", all: "boolean" },
  ({ keyHash, all }) => sql<never>`
    update attempts set count = case when ${all} then 0 else count - 1 end where key_hash = ${keyHash} and count > 0`,
);

/** Keeps a rate limit's counts in the database, so that they hold across servers and restarts. */
export class AttemptStore implements Store {
  private windowMs = 0;

  constructor(
    private readonly db: Db,
    readonly prefix: string,
  ) {}

  init({ windowMs }: Options): void {
    this.windowMs = windowMs;
  }

  async increment(key: string): Promise<ClientRateLimitInfo> {
    return onlyRow(
      await countAttempt(this.db, { keyHash: digest(this.prefix + key), windowMs: this.windowMs }),
    );
  }

  async decrement(key: string): Promise<void> {
    // This runs after the reply, where nobody is left to hear of a failure; the attempt then stays counted.
    await forgive(this.db, { keyHash: digest(this.prefix + key), all: false }).catch(() => undefined);
  }

  async resetKey(key: string): Promise<void> {
    await forgive(this.db, { keyHash: digest(this.prefix + key), all: true });
  }
}
