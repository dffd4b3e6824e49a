import { randomUUID } from "node:crypto";
import type {
  Child,
  ChildInput,
  Claim,
  ErrorReply,
  GiverList,
  Group,
  IdeaInput,
  Me,
  GroupEvent,
  GroupEventInput,
  SignedIn,
  Wish,
  WishInput,
  WishList,
} from "@shared/api";
import axios, { type Method } from "axios";

export const SAMPLE_PASSWORD = "wrapping-paper";

interface HasId {
  id: string;
}

/** An address that no other test has used. */
export const freshEmail = (): string => `${randomUUID().slice(0, 13)}@example.test`;

async function request<Reply>(url: string, method: Method, body?: unknown, token?: string): Promise<Reply> {
  const { status, data } = await axios.request<unknown>({
    url,
    method,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });
  if (status >= 400)
    throw new Error(`${method} ${url}: ${status} ${JSON.stringify((data as ErrorReply).error)}`);
  return data as Reply;
}

/** Someone who uses a running server through its HTTP API, for the demo and for setting up tests. */
export class Actor {
  constructor(
    readonly serverUrl: string,
    readonly id: string,
    readonly name: string,
    readonly email: string,
    readonly password: string,
    readonly token: string,
  ) {}

  /** With an empty name, the app will ask for one. */
  static async signUp(serverUrl: string, name: string, email: string = freshEmail()): Promise<Actor> {
    const credentials = { email, password: SAMPLE_PASSWORD };
    const { token, user } = await request<SignedIn>(`${serverUrl}/api/auth/sign-up`, "POST", credentials);
    const actor = new Actor(serverUrl, user.id, name, email, credentials.password, token);
    if (name) await actor.call<Me>("PATCH", "/me", { displayName: name });
    return actor;
  }

  /** A session of its own for another device, so that signing out there leaves this one working. */
  newSession(): Promise<SignedIn> {
    return this.call("POST", "/auth/sign-in", { email: this.email, password: this.password });
  }

  /** Any route below /api. A refusal is thrown. */
  call<Reply = void>(method: Method, path: string, body?: unknown): Promise<Reply> {
    return request(`${this.serverUrl}/api${path}`, method, body, this.token);
  }

  /** Creates a group, which the others then join in order. Everyone brings their children. */
  async createGroup(name: string, others: Actor[] = []): Promise<Group> {
    const { id, inviteCode } = await this.call<Group>("POST", "/groups", { name });
    for (const other of others) await other.call("POST", "/groups/join", { code: inviteCode });
    return this.call("GET", `/groups/${id}`);
  }

  addChild(child: string | ChildInput): Promise<Child> {
    return this.call("POST", "/children", typeof child === "string" ? { name: child } : child);
  }

  addWish(wish: string | WishInput, owner: HasId = this): Promise<Wish> {
    return this.call("POST", `/lists/${owner.id}/items`, typeof wish === "string" ? { title: wish } : wish);
  }

  addIdea(idea: string | IdeaInput, owner: HasId): Promise<Wish> {
    return this.call("POST", `/lists/${owner.id}/ideas`, typeof idea === "string" ? { title: idea } : idea);
  }

  addEvent(event: GroupEventInput): Promise<GroupEvent> {
    return this.call("POST", "/events", event);
  }

  setPhoto(wish: HasId, picture: Uint8Array): Promise<Wish> {
    const form = new FormData();
    form.append("photo", new Blob([new Uint8Array(picture)], { type: "image/png" }), "photo.png");
    return this.call("PUT", `/items/${wish.id}/photo`, form);
  }

  async claim(wish: HasId, how: { anonymous?: boolean; purchased?: boolean } = {}): Promise<Claim> {
    const path = `/items/${wish.id}/claim`;
    const claim = await this.call<Claim>("POST", path, { anonymous: how.anonymous ?? false });
    return how.purchased ? this.call("PATCH", path, { status: "purchased" }) : claim;
  }

  listOf<List extends WishList = GiverList>(owner: HasId): Promise<List> {
    return this.call("GET", `/lists/${owner.id}`);
  }
}
