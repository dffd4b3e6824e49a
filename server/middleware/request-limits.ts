import { readEmail } from "@shared/input/account";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit, type AugmentedRequest, type Options } from "express-rate-limit";
import { AttemptStore } from "../db/attempt-store";
import type { Db } from "../db/statement";
import { HttpError } from "../lib/http-error";

type Key = (request: Request, response: Response) => string;

const MINUTE_MS = 60_000;
const REQUESTS_PER_MINUTE = 1200;

const address: Key = (request) => ipKeyGenerator(request.ip ?? "");

/** A household shares an address, so people count for themselves once they are signed in. */
const caller: Key = (request, response) => response.locals.session?.userId ?? address(request, response);

const account: Key = (request, response) => {
  const typed: unknown = request.body?.email;
  const email = readEmail(typeof typed === "string" ? typed : "");
  return response.locals.session?.userId ?? (email.ok ? email.value : address(request, response));
};

interface Allowance {
  /** Only replies with this status count. Without it, every request does. */
  failure?: number;
  minutes: number;
  per: [Key, number][];
}

const GUESS_LIMITS = {
  // The first count is per address too, so that a stranger's guesses do not lock the owner out at once.
  passwords: {
    failure: 401,
    minutes: 15,
    per: [
      [(request, response) => account(request, response) + address(request, response), 10],
      [account, 50],
      [address, 100],
    ],
  },
  signInCodes: {
    failure: 401,
    minutes: 15,
    per: [
      [account, 15],
      [address, 100],
    ],
  },
  inviteCodes: {
    failure: 404,
    minutes: 15,
    per: [
      [caller, 10],
      [address, 100],
    ],
  },
  mail: {
    minutes: 30,
    per: [
      [account, 5],
      [address, 60],
    ],
  },
  photos: { minutes: 10, per: [[caller, 100]] },
  signUps: { minutes: 60, per: [[address, 200]] },
} satisfies Record<string, Allowance>;

export type GuessLimit = keyof typeof GUESS_LIMITS;

const refuse: Options["handler"] = (request, response, next) => {
  const resetAt = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
  const seconds = Math.max(1, Math.ceil((resetAt - Date.now()) / 1000));
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : "a minute";
  response.setHeader("Retry-After", seconds);
  next(new HttpError("TOO_MANY_REQUESTS", `Too many attempts. Try again in ${wait}.`));
};

const limiter = (limit: number, options: Partial<Options>): RequestHandler =>
  rateLimit({
    limit: Math.ceil(limit),
    standardHeaders: false,
    legacyHeaders: false,
    validate: false,
    handler: refuse,
    ...options,
  });

/** Counted in memory, by each server for itself. */
export const limitRequests = (scale: number): RequestHandler =>
  limiter(REQUESTS_PER_MINUTE * scale, { windowMs: MINUTE_MS, keyGenerator: caller });

export function limitGuesses(name: GuessLimit, db: Db, scale: number): RequestHandler[] {
  const { failure, minutes, per }: Allowance = GUESS_LIMITS[name];
  return per.map(([keyGenerator, limit], index) =>
    limiter(limit * scale, {
      windowMs: minutes * MINUTE_MS,
      keyGenerator,
      store: new AttemptStore(db, `${name} ${index} `),
      skipSuccessfulRequests: failure !== undefined,
      requestWasSuccessful: (_request, response) => response.statusCode !== failure,
    }),
  );
}
