import type { Pool } from "pg";
import type { Db } from "./db/statement";
import type { Live } from "./lib/live";
import type { Log } from "./lib/log";
import type { Mailer } from "./lib/mail";
import type { LinkReading, SignUpRule } from "./settings";

/** What a running server gives its services. */
export interface Backend {
  pool: Pool;
  db: Db;
  live: Live;
  mailer: Mailer;
  log: Log;
  /** The base of links in mail and invitations. */
  publicUrl: string;
  signUp: SignUpRule;
  readLinks: LinkReading;
  /** Multiplies every rate limit. */
  rateLimitScale: number;
  /** The least time that a write takes, unless it is a giver's. */
  writePaddingMs: number;
  /** Set when a write found the disk full, until the health check can write again. */
  storage: { full: boolean };
}

/** A request's `Idempotency-Key`, with a digest of what was asked. */
export interface Retry {
  key: string;
  fingerprint: string;
}

/** Someone who need not be signed in. */
export interface Visitor extends Backend {
  /** Where the request comes from, for rate limits. */
  network: string;
  retry?: Retry;
  /** The bearer token as sent, not yet checked. */
  token?: string;
}

export interface Caller extends Visitor {
  userId: string;
  sessionId: string;
  /** Set while the session is handed over. */
  childId?: string;
}
