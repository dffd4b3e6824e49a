// Keeps what someone does on the ready page, and repeats it in the app. Controls are matched by their labels.

type Texts = Map<string, string>;

/** A tap or Enter, with what the fields held at that moment. */
interface Action {
  control: Element;
  texts: Texts;
}

/** A click follows the lifting of the finger within this time. */
const CLICK_MS = 50;
const LONGEST_PRESS_MS = 1500;

const FIELDS = "input, textarea";
const CONTROLS = `${FIELDS}, button, [aria-checked]`;

type Field = HTMLInputElement | HTMLTextAreaElement;

export const isField = (target: unknown): target is Field =>
  target instanceof Element && target.matches(FIELDS);

const isTick = (control: Element): boolean => control.matches("[role=checkbox], [role=switch]");

const labelOf = (control: Element): string => control.getAttribute("aria-label") ?? "";

const controlsIn = (root: Element, label: string): HTMLElement[] =>
  [...root.querySelectorAll<HTMLElement>(CONTROLS)].filter((control) => labelOf(control) === label);

const controlIn = (app: Element, label: string): HTMLElement | undefined => controlsIn(app, label)[0];

function labelsUpTo(control: Element, root: Element): string {
  const all = [...root.querySelectorAll(CONTROLS)];
  return all.slice(0, all.indexOf(control)).map(labelOf).join();
}

/** There is no twin if newer data or another order would give the tap another meaning. */
function twinOf(control: Element, page: Element, app: Element): HTMLElement | undefined {
  const [before, now] = [controlsIn(page, labelOf(control)), controlsIn(app, labelOf(control))];
  const twin = before.length === now.length ? now[before.findIndex((each) => each === control)] : undefined;
  if (twin?.getAttribute("aria-checked") !== control.getAttribute("aria-checked")) return undefined;
  // Two gifts may have one title, and then only what stands above them tells which is which.
  return now.length === 1 || labelsUpTo(twin, app) === labelsUpTo(control, page) ? twin : undefined;
}

const textsIn = (page: Element): Texts =>
  new Map([...page.querySelectorAll<Field>(FIELDS)].map((field) => [labelOf(field), field.value]));

/** Only what has changed is typed, so that what the browser filled into the app's own fields stays. */
function typeInto(app: Element, texts: Texts, before?: Texts): void {
  for (const [label, text] of texts) {
    const field = controlIn(app, label);
    if (!field || text === (before?.get(label) ?? "")) continue;
    // React ignores a value that is set through the field's own property.
    Reflect.set(Object.getPrototypeOf(field) as object, "value", text, field);
    field.dispatchEvent(new Event("input", { bubbles: true }));
  }
}

function press(control: HTMLElement | undefined): void {
  if (isField(control)) control.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
  else control?.click();
}

function moveFocus(page: Element, app: Element): void {
  const from = document.activeElement;
  if (!from || !page.contains(from)) return;
  const to = twinOf(from, page, app);
  to?.focus({ preventScroll: true });
  // A browser does not tell where the caret is in an email field.
  if (isField(from) && isField(to) && from.selectionStart !== null)
    to.setSelectionRange(from.selectionStart, from.selectionEnd);
}

/** Starts recording. The result repeats it all in the app's form. */
export function recordInput(page: HTMLElement): (app: Element) => Promise<void> {
  let actions: Action[] = [];
  let revealedBy: string | undefined;
  let pressedUntil = 0;

  /** Every tick counts. Anything else may leave the screen, so only the last of those does. */
  function queue(control: Element): void {
    for (const action of actions) action.control.removeAttribute("aria-busy");
    actions = actions.filter(
      ({ control: earlier }) => earlier !== control && [earlier, control].some(isTick),
    );
    actions.push({ control, texts: textsIn(page) });
    for (const action of actions) action.control.setAttribute("aria-busy", "true");
  }

  page.addEventListener("keydown", (event) => {
    if (event.key !== "Enter" || event.isComposing || !isField(event.target)) return;
    event.preventDefault();
    queue(event.target);
  });
  page.addEventListener("click", ({ target }) => {
    const button = (target as Element).closest("button, [aria-checked]");
    if (!button) return;
    const field = button.previousElementSibling;
    if (!(field instanceof HTMLInputElement && (field.type === "password" || revealedBy)))
      return queue(button);
    // The eye in the password's box works at once.
    revealedBy = revealedBy ? undefined : labelOf(button);
    field.type = revealedBy ? "text" : "password";
  });
  page.addEventListener("pointerdown", () => (pressedUntil = performance.now() + LONGEST_PRESS_MS));
  page.addEventListener("pointerup", () => (pressedUntil = performance.now() + CLICK_MS));

  return async (app) => {
    // A tap that began on this page and ended on the app would be lost.
    do await new Promise((resolve) => setTimeout(resolve, CLICK_MS));
    while (performance.now() < pressedUntil);

    const twins = app.querySelectorAll("main *");
    page
      .querySelectorAll("main *")
      .forEach(({ scrollTop }, at) => scrollTop && twins[at]?.scrollTo(0, scrollTop));
    const texts = textsIn(page);
    const steps = actions.map((action) => ({ ...action, twin: twinOf(action.control, page, app) }));
    let typed: Texts | undefined;
    if (revealedBy) press(controlIn(app, revealedBy));
    for (const step of steps) {
      typeInto(app, step.texts, typed);
      typed = step.texts;
      // After an earlier step, a list may have reused the row for another gift.
      if (step.twin && labelOf(step.twin) === labelOf(step.control)) press(step.twin);
      // React draws the result in a microtask.
      await Promise.resolve();
    }
    typeInto(app, texts, typed);
    moveFocus(page, app);
  };
}
