import assert from "node:assert/strict";
import type { Letter } from "../../../lib/mail";
import { ROUTE_TABLE } from "../../../routes";
import { createSession } from "../../../services/sessions";
import type { TestServer } from "../../support/server";
import { linkLabel } from "../model/child-rules";
import { RECORD } from "../model/list-rules";
import { CODE } from "../model/people-rules";
import type { Label, State, Step } from "../model/state";
import { StepClock } from "./clock";
import { Names } from "./names";
import { populate } from "./populate";
import { exchange, type Answer } from "./wire";

const ROUTES = new Map(ROUTE_TABLE.map((route) => [route.name, route]));

export function describeStep({ number, actor, route, params, query, body }: Step) {
  const line = route.replace(/:(\w+)/g, (_, parameter) => params[parameter]);
  return `${number}. ${actor} ${line}${query ? `?${query}` : ""} ${JSON.stringify(body) ?? ""}`.trim();
}

export const SIGNED_OUT = "@nobody";

const mailboxes = new Map<string, Letter[]>();

/** One cast on the real server. Many worlds share a server, as strangers do. */
export class World {
  private clock = new StepClock();
  private postsBy = new Map<Label, number>();

  private constructor(
    readonly server: TestServer,
    readonly names = new Names(),
  ) {}

  static async of(server: TestServer, cast: State, furnish = async (_world: World) => {}) {
    const world = new World(server);
    server.backend.mailer.send = async (letter) => {
      mailboxes.set(letter.to, [...(mailboxes.get(letter.to) ?? []), letter]);
    };
    await world.clock.during("the cast", async () => {
      await populate(server.backend.db, cast, world.names);
      await furnish(world);
    });
    return world;
  }

  /** What this world knows now, for use after its rows have been restored. */
  copy() {
    return Object.assign(new World(this.server, this.names.copy()), { postsBy: new Map(this.postsBy) });
  }

  /** Makes the text of one world comparable with that of another. */
  blank = (text: string) => this.clock.blank(this.names.blank(text));

  async perform(step: Step): Promise<Answer> {
    const { method, path, takesPhoto } = ROUTES.get(step.route)!;
    const { of, fill } = this.names;
    const send = () =>
      exchange(this.server.serverUrl, {
        method,
        path:
          path.replace(/:(\w+)/g, (_, name) => of(step.params[name])) + (step.query ? `?${step.query}` : ""),
        headers: { ...this.session(step), ...this.retryKey(step) },
        json: fill(step.body),
        withPhoto: takesPhoto,
      });
    const answer = await (method === "GET" ? send() : this.clock.during(`step ${step.number}`, send));
    assert.ok(answer.status < 500, `${describeStep(step)} answered ${answer.status}`);
    if (answer.status < 300) await this.learnFrom(step, answer);
    return answer;
  }

  /** The letters that a user got since the last call. */
  collectMail(user: Label) {
    const address = this.names.of(`${user}.email`);
    const letters = mailboxes.get(address) ?? [];
    mailboxes.delete(address);
    for (const { text } of letters) {
      const token = /#([\w-]+)/.exec(text)?.[1];
      if (token) this.names.bind(`${user}.link`, token);
    }
    return letters.map(({ subject, text }) => `${subject}\n${text.replace(/(?<=: )\d{6}\b/, "a code")}`);
  }

  private session({ actor }: Step) {
    return actor === SIGNED_OUT ? {} : { Authorization: `Bearer ${this.names.of(`${actor}.token`)}` };
  }

  /** Different people use the same keys, which the server must keep apart. */
  private retryKey({ actor, route }: Step) {
    if (!route.startsWith("POST")) return {};
    this.postsBy.set(actor, (this.postsBy.get(actor) ?? 0) + 1);
    return { "Idempotency-Key": `key ${this.postsBy.get(actor)}` };
  }

  private async learnFrom({ actor, route, params, body: sent, creates }: Step, { text }: Answer) {
    const { names } = this;
    const body = text.startsWith("{") ? JSON.parse(text) : {};
    if (creates) names.bind(creates, body.id ?? body.itemIds[0]);
    if (body.inviteCode && (creates ?? params.id)) names.bind((creates ?? params.id) + CODE, body.inviteCode);
    if (route === "POST /children/:id/links") names.bind(linkLabel(params.id, sent.kind), body.token);
    else if (body.token) names.bind(`${actor}.token`, body.token);
    if (body.records?.length > 0) names.bind(actor + RECORD, body.records[0].id);
    if (body.notices?.length > 0) names.bind(`${actor}.notice`, body.notices[0].id);
    // The child keeps that session, and the parent goes on with another device.
    if (route === "POST /children/:id/hand-over")
      names.bind(`${params.id}.token`, names.of(`${actor}.token`));
    if (route === "POST /auth/sign-out" || route === "POST /children/:id/hand-over")
      names.bind(`${actor}.token`, await createSession(this.server.backend.db, names.of(actor)));
  }
}
