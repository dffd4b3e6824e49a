/** What came of reading a typed or pasted value: its clean form, or a message that names the cause. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

/** One kind of input. Forms and the server both call these, so they cannot disagree. */
export type Reader<T> = (typed: string) => Reading<T>;

export const accept = <T>(value: T): Reading<T> => ({ ok: true, value });
export const reject = (message: string): Reading<never> => ({ ok: false, message });
