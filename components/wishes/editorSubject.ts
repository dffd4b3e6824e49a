import type { Audience, Person, Wish } from "@shared/api";

export type ItemKind = "wish" | "idea";

/** What the editor is open on. */
export interface EditorSubject {
  owner: Person;
  kind: ItemKind;
  /** Left out for a new one. */
  item?: Wish & Partial<Audience>;
}

export const editorTitle = (kind: ItemKind, exists: boolean): string => `${exists ? "Edit" : "New"} ${kind}`;
