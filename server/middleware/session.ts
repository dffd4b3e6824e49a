import { HANDED_OVER_HEADER } from "@shared/api";
import type { Request, RequestHandler } from "express";
import type { Db } from "../db/statement";
import { notSignedIn } from "../lib/http-error";
import type { Route } from "../routes/route";
import { handedOver } from "../services/hand-over";
import { sessionFinder, type SessionHolder } from "../services/sessions";

declare module "express-serve-static-core" {
  interface Locals {
    session?: SessionHolder;
  }
}

export const bearerOf = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

/** Notes who is calling. Refusing comes after the rate limit, so that bad tokens are counted too. */
export function identifyCaller(db: Db): RequestHandler {
  const findSession = sessionFinder(db);
  return async (request, response, next) => {
    const token = bearerOf(request);
    if (token) response.locals.session = await findSession(token, Boolean(request.get(HANDED_OVER_HEADER)));
    next();
  };
}

/** Comes before the body is read. `dispatch` checks the conditions that depend on the request. */
export const requireSession =
  ({ forChild }: Route): RequestHandler =>
  (_request, response, next) => {
    const { session } = response.locals;
    if (!session) throw notSignedIn();
    if (session.childId && !forChild) throw handedOver(session.childId);
    next();
  };
