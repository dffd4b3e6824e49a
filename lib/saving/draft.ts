import { failedWith, isWorthRetrying, RequestFailure } from "../api/failure";
import { createStore, type Store } from "../utils/store";

/** A form's fields by name. */
export type Entries = Record<string, unknown>;

/** The requests that make and change one record, such as a wish. */
export interface RecordWrites<Values> {
  /** Left out where the record always exists. */
  create?: (values: Values, key: string) => Promise<{ id: string }>;
  update: (id: string, changes: Partial<Values>, values: Values) => Promise<unknown>;
  /** A field with a request of its own, sent last. `warning` says that all else is saved. */
  attachment?: { field: string; write: (id: string, values: Values) => Promise<unknown>; warning: string };
  /** A field that says which record is meant, so that changing it starts afresh. */
  identity?: string;
}

export interface DraftState {
  /** Known from the start, or once the record has been made. */
  id?: string;
  /** What the person entered and the server has not confirmed. Every other field follows the server. */
  edits: Entries;
  /** What was saved of a record that the form did not open on. */
  confirmed: Entries;
  /** Fields that went out in a request that got no answer. The server may hold either value. */
  unsure: string[];
  /** The values of creations that got no answer. */
  unanswered: Entries[];
  /** Set while everything but the attachment is saved. */
  warning?: string;
}

const comparable = (value: unknown): string | undefined =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

const isSameEntry = (a: unknown, b: unknown): boolean => comparable(a) === comparable(b);

const pick = (entries: Entries, names: string[]): Entries =>
  Object.fromEntries(names.map((name) => [name, entries[name]]));

const differs = ({ confirmed, unsure }: DraftState, stored: Entries, name: string, entry: unknown): boolean =>
  unsure.includes(name) || !isSameEntry(entry, { ...stored, ...confirmed }[name]);

/** What a form shows, given what the server is known to hold. */
export const shownEntries = ({ confirmed, edits }: DraftState, stored: Entries): Entries => ({
  ...stored,
  ...confirmed,
  ...edits,
});

export const hasEdits = (state: DraftState, stored: Entries): boolean =>
  Object.entries(state.edits).some(([name, entry]) => name in stored && differs(state, stored, name, entry));

/** The server refuses a key that has made something already, and says what. */
function madeEarlier(error: unknown): { id: string } {
  if (failedWith(error, "INVALID_INPUT") && error.details.createdId) return { id: error.details.createdId };
  throw error;
}

/**
 * One person's unsaved work on one record. Each save sends the newest values only. A creation keeps one
 * idempotency key however it is edited, so the server makes the record once, and the rest follows as a change.
 */
export class Draft {
  readonly state: Store<DraftState>;
  private key: string;
  private identity: unknown;

  constructor(
    private readonly newKey: () => string,
    private readonly openedId?: string,
  ) {
    this.key = newKey();
    this.state = createStore<DraftState>({
      id: openedId,
      edits: {},
      confirmed: {},
      unsure: [],
      unanswered: [],
    });
  }

  edit(changes: Entries, stored: Entries): void {
    const state = this.state.get();
    const next = { ...state.edits, ...changes };
    // A field that is put back follows the server again.
    for (const [name, entry] of Object.entries(changes))
      if (state.id && !differs(state, stored, name, entry)) delete next[name];
    this.change({ edits: next, warning: undefined });
  }

  /** What may have been saved stays unsure, so the next save sends what the form then shows. */
  discard(): void {
    this.change({ edits: {}, warning: undefined });
  }

  /** Takes these entries as saved. A field that was edited again meanwhile stays an edit. */
  confirm(sent: Entries): void {
    const { edits, confirmed, unsure } = this.state.get();
    const isLeft = ([name, entry]: [string, unknown]): boolean =>
      !(name in sent && isSameEntry(entry, sent[name]));
    this.change({
      edits: Object.fromEntries(Object.entries(edits).filter(isLeft)),
      confirmed: this.openedId ? confirmed : { ...confirmed, ...sent },
      unsure: unsure.filter((name) => !(name in sent)),
    });
  }

  /** Saves `entries`, which read as `values`, and gives the record's id. */
  async save<Values extends object>(
    entries: Entries,
    values: Values,
    writes: RecordWrites<Values>,
  ): Promise<string> {
    const { attachment, identity } = writes;
    if (identity) this.concern((values as Entries)[identity]);
    const { id: knownId, edits, unsure } = this.state.get();
    const edited = [...new Set([...Object.keys(edits), ...unsure])].filter((name) => name in entries);
    const id = knownId ?? (await this.create(entries, values, writes));

    const names = (knownId ? edited : this.state.get().unsure).filter((name) => name !== attachment?.field);
    const changes = pick(values as Entries, names) as Partial<Values>;
    if (names.length > 0) await this.send(pick(entries, names), () => writes.update(id, changes, values));

    if (attachment && edited.includes(attachment.field)) {
      const { field, write, warning } = attachment;
      await this.send(pick(entries, [field]), () => write(id, values)).catch((error: unknown) => {
        this.change({ warning });
        if (!(error instanceof RequestFailure) || ["OFFLINE", "CANCELLED"].includes(error.code)) throw error;
        throw new RequestFailure(error.code, `${warning} ${error.message}`);
      });
    }
    return id;
  }

  private async create<Values extends object>(
    entries: Entries,
    values: Values,
    { create, attachment }: RecordWrites<Values>,
  ): Promise<string> {
    if (!create) throw new Error("This form has no record to change, and cannot make one.");
    const { unanswered } = this.state.get();
    const { id } = await create(values, this.key)
      .catch(madeEarlier)
      .catch((error: unknown) => {
        if (isWorthRetrying(error)) this.change({ unanswered: [...unanswered, values as Entries] });
        throw error;
      });
    // Any of the earlier requests may be the one that made the record.
    const names = Object.keys(entries).filter((name) => name !== attachment?.field);
    const amended = names.filter((name) =>
      unanswered.some((earlier) => !isSameEntry(earlier[name], (values as Entries)[name])),
    );
    const edits = { ...pick(entries, amended), ...this.state.get().edits };
    this.change({ id, edits, unsure: amended, unanswered: [] });
    const settled = names.filter((name) => !amended.includes(name));
    this.confirm(pick(entries, settled));
    return id;
  }

  private async send(sent: Entries, request: () => Promise<unknown>): Promise<void> {
    const { unsure } = this.state.get();
    this.change({ unsure: [...new Set([...unsure, ...Object.keys(sent)])] });
    await request().catch((error: unknown) => {
      if (!isWorthRetrying(error)) this.change({ unsure });
      throw error;
    });
    this.confirm(sent);
  }

  private concern(identity: unknown): void {
    if (isSameEntry(identity, this.identity)) return;
    this.identity = identity;
    this.key = this.newKey();
    this.change({ id: undefined, unsure: [], unanswered: [] });
  }

  private change(changes: Partial<DraftState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
