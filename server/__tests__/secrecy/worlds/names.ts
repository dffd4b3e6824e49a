import { randomUUID } from "node:crypto";
import { INVITE_ALPHABET, INVITE_LENGTH } from "@shared/input/invite";
import { randomCode, randomSecret } from "../../../lib/secrets";
import { CODE } from "../model/people-rules";
import type { Label } from "../model/state";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function invent(label: Label) {
  if (label.endsWith(CODE)) return randomCode(INVITE_ALPHABET, INVITE_LENGTH);
  if (label.endsWith(".email")) return `${randomUUID()}@example.test`;
  return /\.(token|link)$/.test(label) ? randomSecret() : randomUUID();
}

/**
 * What the labels stand for in one world. A label that was never bound there, such as an idea in the world
 * without secrets, gets a value that the server has never heard of.
 */
export class Names {
  private values = new Map<Label, string>();
  private labels = new Map<string, Label>();
  private unlabelled = 0;

  bind(label: Label, value: string) {
    this.values.set(label, value);
    this.labels.set(value, label);
    return value;
  }

  of = (label: Label): string => this.values.get(label) ?? this.bind(label, invent(label));

  copy() {
    const { values, labels, unlabelled } = this;
    return Object.assign(new Names(), structuredClone({ values, labels, unlabelled }));
  }

  /** Puts values in the place of the labels in a body. */
  fill = (body: unknown) =>
    body && JSON.parse(JSON.stringify(body).replace(/(?<=")@[\w.]+(?=")/g, (label) => this.of(label)));

  /** Puts labels in the place of ids, codes and tokens. Other ids are numbered in the order of their first sight. */
  blank(text: string) {
    return text
      .replace(/(?<=^Set-Cookie: [\w.-]+=)[^;]+/gm, (value) => `${value.length} characters`)
      .replace(/(?<![\w-])(?:[\w-]+@example\.test|(?:[A-Z2-9]{8}|[\w-]{43})(?![\w-]))/g, (value) => {
        return this.labels.get(value) ?? value;
      })
      .replace(UUID, (id) => {
        if (!this.labels.has(id)) this.labels.set(id, `#${++this.unlabelled}`);
        return this.labels.get(id)!;
      });
  }
}
