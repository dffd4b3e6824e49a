import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { localFailure, RequestFailure } from "../../api/failure";
import { isCorrection } from "../correction";
import { Draft, hasEdits, shownEntries } from "../draft";

type Fate = "answered" | "neverArrives" | "replyLost";

/** A form on one wish, over a line that can lose each request or its reply. */
function wishForm(existing?: object) {
  const stored = { title: "", isPublic: true, photo: undefined, ...existing };
  const wishes: any[] = existing ? [{ ...stored }] : [];
  const made = new Map<string, { id: string; body: string }>();
  const sent: any[] = [];
  const draft = new Draft(randomUUID, existing && "0");
  let fates: Fate[] = [];

  async function carry<T>(body: object, act: () => T) {
    sent.push(body);
    const fate = fates.shift() ?? "answered";
    if (fate === "neverArrives") throw localFailure("UNREACHABLE");
    const reply = Promise.resolve().then(act);
    if (fate === "answered") return reply;
    await reply.catch(() => undefined);
    throw localFailure("TIMEOUT");
  }
  async function change(id, changes) {
    const saved = await carry(changes, () => Object.assign(wishes[id], changes));
    // The app puts each reply into its cache.
    if (existing) Object.assign(stored, saved);
  }
  const writes = {
    create: ({ photo: _, ...wish }: any, key) =>
      carry(wish, () => {
        const body = JSON.stringify(wish);
        if (!made.has(key)) made.set(key, { id: String(wishes.push(wish) - 1), body });
        const first = made.get(key)!;
        if (first.body !== body) throw new RequestFailure("INVALID_INPUT", "Used.", { createdId: first.id });
        return first;
      }),
    update: change,
    attachment: { field: "photo", write: (id, { photo }) => change(id, { photo }), warning: "No photo." },
  };
  const shown = () => shownEntries(draft.state.get(), stored);
  return {
    wishes,
    sent,
    stored,
    draft,
    shown,
    isDirty: () => hasEdits(draft.state.get(), stored),
    edit: (changes) => draft.edit(changes, stored),
    async save(...lineFates: Fate[]) {
      fates = lineFates;
      await draft.save(shown(), shown(), writes);
    },
  };
}

test("a public draft that never arrived is not sent again", async () => {
  const form = wishForm();
  form.edit({ title: "Ring" });
  await assert.rejects(form.save("neverArrives"));
  form.edit({ isPublic: false });
  await form.save();
  assert.deepEqual(form.sent[1], { title: "Ring", isPublic: false });
  assert.deepEqual(form.wishes, [{ title: "Ring", isPublic: false }]);
});

test("a field that is put back after a lost reply is sent, although it looks unchanged", async () => {
  const form = wishForm({ title: "Ring", isPublic: false });
  form.edit({ isPublic: true });
  await assert.rejects(form.save("replyLost"));
  form.edit({ isPublic: false });
  assert.ok(form.isDirty());
  await form.save();
  assert.equal(form.wishes[0].isPublic, false);
});

test("a change that was discarded after a lost reply is put right by the next save", async () => {
  const form = wishForm({ title: "Ring", isPublic: false });
  form.edit({ isPublic: true });
  await assert.rejects(form.save("replyLost"));
  form.draft.discard();
  assert.ok(!form.isDirty());
  await form.save();
  assert.equal(form.wishes[0].isPublic, false);
});

test("only changed fields are sent, and the others follow the server", async () => {
  const form = wishForm({ title: "Boots" });
  form.edit({ title: "Boots 40", isPublic: false });
  form.edit({ isPublic: true });
  form.stored.isPublic = false;
  assert.equal(form.shown().isPublic, false);
  await form.save();
  assert.deepEqual(form.sent, [{ title: "Boots 40" }]);
});

test("what is entered during a save stays to be saved", async () => {
  for (const form of [wishForm(), wishForm({ title: "Old" })]) {
    form.edit({ title: "Ring" });
    const saving = form.save();
    form.edit({ isPublic: false });
    await saving;
    assert.ok(form.isDirty());
    await form.save();
    assert.deepEqual(form.sent.at(-1), { isPublic: false });
  }
});

test("a failed attachment says that the rest is saved, and is all that is sent again", async () => {
  const form = wishForm();
  form.edit({ title: "Mug", photo: "mug.jpg" });
  await assert.rejects(form.save("answered", "neverArrives"), /No photo\./);
  assert.equal(form.draft.state.get().warning, "No photo.");
  await form.save();
  assert.deepEqual(form.sent.slice(2), [{ photo: "mug.jpg" }]);
});

test("whatever the line loses, the last save leaves one wish, as the form shows it", async () => {
  const fields = {
    title: fc.constantFrom("A", "B"),
    isPublic: fc.boolean(),
    photo: fc.constantFrom("a", "b"),
  };
  const fates = fc.array(fc.constantFrom<Fate>("answered", "neverArrives", "replyLost"), { maxLength: 3 });
  const edits = fc.record(fields, { requiredKeys: [] });
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(fc.tuple(edits, fates)), edits, async (exists, tries, last) => {
      const form = wishForm(exists ? { title: "A" } : undefined);
      for (const [changes, lineFates] of tries) {
        form.edit(changes);
        await form.save(...lineFates).catch(() => undefined);
      }
      form.edit(last);
      const wanted = form.shown();
      await form.save();
      assert.deepEqual(
        form.wishes.map((wish) => ({ photo: undefined, ...wish })),
        [wanted],
      );
      assert.ok(!form.isDirty());
    }),
    { numRuns: 1000 },
  );
});

test("a correction keeps most of a text, and other words replace it", () => {
  for (const after of ["C three", "C thr", "A C thre", "C trhe"])
    assert.ok(isCorrection("C thre", after), after);
  for (const after of ["", "C", "Boots", "Cake"]) assert.ok(!isCorrection("C thre", after), after);
  assert.ok(!isCorrection("Wish 1", "Wish 2"));
  assert.ok(!isCorrection("Red mug", "Red cup"));
  assert.ok(!isCorrection("https://shop.example/dp/xa", "https://shop.example/dp/xb"));
});
