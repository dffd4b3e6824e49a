import type { z } from "zod";
import type { Caller, Visitor } from "../backend";
import type { GuessLimit } from "../middleware/request-limits";

type ParamsOf<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamsOf<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** A reply with another status than the route's usual one. */
export class WithStatus<Body> {
  constructor(
    readonly status: number,
    readonly body: Body,
  ) {}
}

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

interface Description<Body, Query, Reply> {
  summary: string;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** Takes a file in the multipart field `photo`. */
  takesPhoto?: true;
  reply?: z.ZodType<Reply>;
  givesPhoto?: true;
  /** Default: 200, or 204 without a reply. */
  status?: 201;
  /** What is counted, besides the requests themselves. */
  limit?: GuessLimit;
}

interface RouteInput<Params extends string, Body, Query> {
  /** Every path parameter is an id. */
  params: Record<Params, string>;
  body: Body;
  query: Query;
  photo: Buffer;
}

type Handler<Who, Params extends string, Body, Query, Reply> = (
  who: Who,
  input: RouteInput<Params, Body, Query>,
) => Promise<Reply | WithStatus<Reply> | Buffer>;

/** A row of the route table, which the server, the API reference and the secrecy tests all read. */
export interface Route extends Description<unknown, unknown, unknown> {
  /** Such as `GET /lists/:ownerId`. */
  name: string;
  method: Method;
  /** Below `/api`. */
  path: string;
  needsSession: boolean;
  handle: Handler<Visitor, string, unknown, unknown, unknown>;
}

const definer =
  <Who extends Visitor>(needsSession: boolean) =>
  <Name extends `${Method} /${string}`, Body = undefined, Query = undefined, Reply = void>(
    name: Name,
    description: Description<Body, Query, Reply>,
    handle: Handler<Who, ParamsOf<Name>, Body, Query, NoInfer<Reply>>,
  ): Route => {
    const [method, path] = name.split(" ") as [Method, string];
    // The table forgets each route's own types; the dispatcher gives a handler what its schemas parsed.
    return { ...description, name, method, path, needsSession, handle: handle as Route["handle"] };
  };

export const route = definer<Caller>(true);
export const openRoute = definer<Visitor>(false);

export const usualStatus = ({ status, reply, givesPhoto }: Route): number =>
  status ?? (reply || givesPhoto ? 200 : 204);
