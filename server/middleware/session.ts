import type { Request, RequestHandler } from "express";
import type { Db } from "../db/statement";
import { notSignedIn } from "../lib/http-error";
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
    if (token) response.locals.session = await findSession(token);
    next();
  };
}

export const requireSession: RequestHandler = (_request, response, next) =>
  next(response.locals.session ? undefined : notSignedIn());
