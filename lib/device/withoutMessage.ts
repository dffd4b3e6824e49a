const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** An error's kind and where it was thrown. Its message, cause and fields may quote a wish, a name or a token. */
export function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error("Something other than an Error was thrown");
  const { name, message, stack = "" } = thrown;
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join("\n") });
}
