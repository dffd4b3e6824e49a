import assert from "node:assert/strict";
import { ERROR_STATUS, type ErrorCode } from "@shared/api";
import { ROUTE_TABLE } from "../../routes";
import { errorReply } from "../../routes/schemas/errors";
import { roundTrip } from "./round-trip";

export interface Sender {
  serverUrl: string;
  token?: string;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, the bytes of an image, or undefined. */
  body: any;
}

const patterns = ROUTE_TABLE.map((route) => ({
  route,
  pattern: new RegExp(`^${route.name.replace(/:\w+/g, "[^/?]+")}(\\?|$)`),
}));

const routeOf = (line: string) => patterns.find(({ pattern }) => pattern.test(line))?.route;

async function encoded(body: unknown): Promise<{ type?: string; payload?: string | Uint8Array }> {
  if (body === undefined) return {};
  if (!(body instanceof FormData))
    return { type: "application/json", payload: body instanceof Uint8Array ? body : JSON.stringify(body) };
  const form = new Response(body);
  return { type: form.headers.get("Content-Type")!, payload: new Uint8Array(await form.arrayBuffer()) };
}

/**
 * Sends a line such as `POST /items/<id>/claim`, and gives the reply whatever its status. Every reply is held to
 * its route's schema, so that no test can pass on an undocumented field.
 */
export async function send(who: Sender, line: string, body?: unknown, headers = {}): Promise<Reply> {
  const [, method, path] = /^(\w+) (.*)$/s.exec(line)!;
  const { type, payload } = await encoded(body);
  const { response, bytes } = await roundTrip(
    `${who.serverUrl}/api${path}`,
    method,
    {
      ...(who.token && { Authorization: `Bearer ${who.token}` }),
      ...(type && { "Content-Type": type }),
      ...headers,
    },
    payload,
  );
  const isJson = response.headers["content-type"]?.includes("json");
  const parsed = isJson ? JSON.parse(bytes.toString()) : bytes.length > 0 ? bytes : undefined;

  const schema = parsed?.error ? errorReply : routeOf(line)?.reply;
  const problem = isJson && schema?.safeParse(parsed).error;
  assert.ok(!problem, `${line} does not match its schema: ${problem}`);
  return {
    status: response.statusCode!,
    body: parsed,
    get headers() {
      const named = Object.entries(response.headersDistinct);
      return new Headers(named.flatMap(([name, values]) => values!.map((value) => [name, value])));
    },
  };
}

/** The body of a request that must succeed. */
export async function ok(who: Sender, line: string, body?: unknown, headers = {}) {
  const reply = await send(who, line, body, headers);
  assert.ok(reply.status < 300, `${line} gave ${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** The error of a request that must be refused with this code. */
export async function refused(code: ErrorCode, who: Sender, line: string, body?: unknown, headers = {}) {
  const reply = await send(who, line, body, headers);
  assert.deepEqual([reply.status, reply.body?.error?.code], [ERROR_STATUS[code], code], line);
  return reply.body.error;
}

export function photoForm(bytes: Uint8Array, name = "photo.jpg") {
  const form = new FormData();
  form.append("photo", new Blob([new Uint8Array(bytes)]), name);
  return form;
}

export async function healthOf(serverUrl: string) {
  const { status, body } = await send({ serverUrl }, "GET /health");
  return { status, body };
}
