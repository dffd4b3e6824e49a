import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";
import type { Backend, Retry } from "../backend";
import { invalidField, notFound, HttpError } from "../lib/http-error";
import { digest } from "../lib/secrets";
import { isIdParameter, SetCookies, usualStatus, WithStatus, type Route } from "../routes/route";
import { anyId } from "../routes/schemas/request";
import { handedOver } from "../services/hand-over";
import { networkOf } from "./request-limits";
import { bearerOf } from "./session";

const LONGEST_RETRY_KEY = 255;

function parse(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const details: Record<string, string> = {};
  for (const { path, message } of error.issues) details[String(path[0] ?? "body")] ??= message;
  throw new HttpError("INVALID_INPUT", Object.values(details).join(" "), details);
}

function pathParamsOf(request: Request): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const data = isIdParameter(name) ? anyId.safeParse(value).data : String(value);
    if (!data) throw notFound();
    params[name] = data;
  }
  return params;
}

function retryOf(request: Request, asked: unknown[]): Retry | undefined {
  const key = request.method === "POST" && request.get("Idempotency-Key");
  if (!key) return undefined;
  if (key.length > LONGEST_RETRY_KEY) {
    throw invalidField(
      "Idempotency-Key",
      `Keep the Idempotency-Key to ${LONGEST_RETRY_KEY} characters or fewer.`,
    );
  }
  return { key, fingerprint: digest(JSON.stringify(asked)) };
}

function send(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  if (status === 204) return void response.end();
  if (Buffer.isBuffer(body)) return void response.setHeader("Content-Type", "image/jpeg").end(body);
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.end(JSON.stringify(body));
}

/** Parses a request by its route's schemas, calls the handler, and sends what it gives. */
export const dispatch =
  (route: Route, backend: Backend): RequestHandler =>
  async (request, response) => {
    const params = pathParamsOf(request);
    const body = route.body && parse(route.body, request.body ?? {});
    const query = route.query && parse(route.query, request.query);
    const cookies = (route.readsCookies && request.headers.cookie) || "";
    const input = { params, body, query, cookies, photo: request.file?.path ?? "" };
    const childId = response.locals.session?.childId;
    if (childId && typeof route.forChild === "function" && !route.forChild(input, childId))
      throw handedOver(childId);
    const who = {
      ...backend,
      ...response.locals.session,
      network: networkOf(request),
      token: bearerOf(request),
      retry: retryOf(request, [route.name, params, body]),
    };
    const result = await route.handle(who, input);
    if (result instanceof SetCookies) response.setHeader("Set-Cookie", result.cookies);
    if (result instanceof WithStatus) send(response, result.status, result.body);
    else send(response, usualStatus(route), result);
  };
