// eslint-disable-next-line import/no-restricted-paths -- types only, so nothing of the server is bundled
import type { ApiRoutes } from "@/server/routes";
import { sendDeletion } from "./deletions";
import { callServer } from "./http";
import { photoForm } from "./photoForm";

/** Such as `GET /lists/:ownerId`. */
export type RouteName = keyof ApiRoutes;
export type ReplyOf<Name extends RouteName> = ApiRoutes[Name]["reply"];

interface CallOptions {
  /** A POST that is repeated with the same key makes nothing twice. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type RequestOf<Name extends RouteName> = CallOptions &
  (ApiRoutes[Name]["request"] | (Name extends "POST /drafts" ? { form: FormData } : never));

interface AnyRequest extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  photo?: string;
  /** A file in place of the body. */
  form?: FormData;
}

type Arguments<Request> = CallOptions extends Request ? [request?: Request] : [request: Request];

/** Calls a route of the server's route table, which gives all the types. Every failure is a `RequestFailure`. */
export function callApi<Name extends RouteName>(
  name: Name,
  ...request: Arguments<RequestOf<Name>>
): Promise<ReplyOf<Name>>;
export async function callApi(name: string, request: AnyRequest = {}): Promise<unknown> {
  const { params = {}, query, body, photo, idempotencyKey, signal } = request;
  const [method, path = ""] = name.split(" ");
  const url = path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param] ?? ""));
  const form = photo ? await photoForm(photo) : request.form;
  const config = {
    method,
    url,
    params: query,
    data: form ?? body,
    headers: { "Idempotency-Key": idempotencyKey, ...(form && { "Content-Type": "multipart/form-data" }) },
    signal,
  };
  return method === "DELETE" ? sendDeletion(url, () => callServer(config)) : callServer(config);
}
