import type { z } from "zod";
import type { Caller, Visitor } from "../backend";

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

/** A reply with no body and these `Set-Cookie` headers. */
export class SetCookies {
  constructor(readonly cookies: string[]) {}
}

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** `SentBody` and `SentQuery` are what a caller sends; `Body` and `Query` are what is parsed from it. */
interface Description<Body, Query, Reply, SentBody = unknown, SentQuery = unknown, TakesPhoto = true> {
  summary: string;
  body?: z.ZodType<Body, SentBody>;
  query?: z.ZodType<Query, SentQuery>;
  /** Takes a file in the multipart field `photo`. */
  takesPhoto?: TakesPhoto;
  /** Its body may be as large as a whole list. With "or file", the multipart field `file` can stand for `text`. */
  takesList?: true | "or file";
  /** Only a route that says so is given the request's cookies. */
  readsCookies?: true;
  reply?: z.ZodType<Reply>;
  givesPhoto?: true;
  /** Default: 200, or 204 without a reply. */
  status?: 201;
}

interface RouteInput<Params extends string, Body, Query> {
  /** Ids, but see `isIdParameter`. */
  params: Record<Params, string>;
  body: Body;
  query: Query;
  /** The path of the uploaded file. */
  photo: string;
  /** The `Cookie` header. */
  cookies: string;
}

interface ChildAccess<Input> {
  /**
   * Lets a handed-over session in: always, or with the requests that pass this check. The handler then gets the
   * child's id as `userId`. Every other route refuses it with `HANDED_OVER`.
   */
  forChild?: true | ((input: Input, childId: string) => boolean);
}

type Handler<Who, Params extends string, Body, Query, Reply> = (
  who: Who,
  input: RouteInput<Params, Body, Query>,
) => Promise<Reply | WithStatus<Reply> | SetCookies | Buffer>;

/** A row of the route table, which the server, the API reference and the secrecy tests all read. */
export interface Route
  extends Description<unknown, unknown, unknown>, ChildAccess<RouteInput<string, unknown, unknown>> {
  /** Such as `GET /lists/:ownerId`. */
  name: string;
  method: Method;
  /** Below `/api`. */
  path: string;
  needsSession: boolean;
  handle: Handler<Visitor, string, unknown, unknown, unknown>;
}

/** A schema that is declared by its result alone is sent in that form. */
type Sent<Input, Parsed> = unknown extends Input ? Parsed : Input;

/** What a caller must give. `photo` is the address of a picture on the device. */
type CallerInput<Params extends string, Body, Query, TakesPhoto> = ([Params] extends [never]
  ? { params?: never }
  : { params: Record<Params, string> }) &
  ([Body] extends [undefined] ? { body?: never } : { body: Body }) &
  ([Query] extends [undefined]
    ? { query?: never }
    : object extends Query
      ? { query?: Query }
      : { query: Query }) &
  (TakesPhoto extends true ? { photo: string } : { photo?: never });

interface TypedRoute<Name extends string, Request, Reply> extends Route {
  name: Name;
  /** Never set. It carries the route's types to the app's client. */
  types?: { request: Request; reply: Reply };
}

const definer =
  <Who extends Visitor>(needsSession: boolean) =>
  <
    Name extends `${Method} /${string}`,
    Body = undefined,
    Query = undefined,
    Reply = void,
    SentBody = unknown,
    SentQuery = unknown,
    TakesPhoto extends true | undefined = undefined,
  >(
    name: Name,
    description: Description<Body, Query, Reply, SentBody, SentQuery, TakesPhoto> &
      ChildAccess<NoInfer<RouteInput<ParamsOf<Name>, Body, Query>>>,
    handle: Handler<Who, ParamsOf<Name>, Body, Query, NoInfer<Reply>>,
  ): TypedRoute<
    Name,
    CallerInput<ParamsOf<Name>, Sent<SentBody, Body>, Sent<SentQuery, Query>, TakesPhoto>,
    Reply
  > => {
    const [method, path] = name.split(" ") as [Method, string];
    // The dispatcher treats all routes alike, and gives each handler what its own schemas parsed.
    const forChild = description.forChild as Route["forChild"];
    return { ...description, name, method, path, needsSession, forChild, handle: handle as Route["handle"] };
  };

/** An invite code is the one path parameter that is no id. Its handler gets it as it was sent. */
export const isIdParameter = (name: string): boolean => name !== "code";

export const route = definer<Caller>(true);
export const openRoute = definer<Visitor>(false);

export const usualStatus = ({ status, reply, givesPhoto }: Route): number =>
  status ?? (reply || givesPhoto ? 200 : 204);
