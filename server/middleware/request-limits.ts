import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from "express-rate-limit";
import type { Backend } from "../backend";
import { TooManyRequests } from "../lib/http-error";
import { drawOnQuotas } from "../services/rate-limits";

const REQUESTS_PER_MINUTE = 1200;

/** An IPv4 address, or the subnet of an IPv6 one. */
export const networkOf = (request: Request): string => ipKeyGenerator(request.ip ?? "");

/** A household shares a network, so people count for themselves once they are signed in. */
const callerOf = (request: Request, response: Response): string =>
  response.locals.session?.userId ?? networkOf(request);

/** Counted in memory, by each server for itself. */
export const limitRequests = (scale: number): RequestHandler =>
  rateLimit({
    limit: Math.ceil(REQUESTS_PER_MINUTE * scale),
    windowMs: 60_000,
    keyGenerator: callerOf,
    standardHeaders: false,
    legacyHeaders: false,
    validate: false,
    handler: (request, _response, next) =>
      next(new TooManyRequests((request as AugmentedRequest).rateLimit?.resetTime ?? new Date())),
  });

/** Comes before the upload is read. */
export const limitPhotos =
  (backend: Backend): RequestHandler =>
  async (request, response, next) => {
    await drawOnQuotas(backend, { photos: callerOf(request, response) });
    next();
  };
