import type { ErrorReply, Health } from "@shared/api";

export interface Answer<Body> {
  status: number;
  body: Body;
}

/** One request whose refusal is an answer and not an exception. */
export async function ask<Body = ErrorReply>(
  { serverUrl, token }: { serverUrl: string; token?: string },
  method: string,
  path: string,
  body?: object,
): Promise<Answer<Body>> {
  const response = await fetch(`${serverUrl}/api${path}`, {
    method,
    headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: JSON.parse((await response.text()) || "null") };
}

export const healthOf = (serverUrl: string): Promise<Answer<Health>> => ask({ serverUrl }, "GET", "/health");
