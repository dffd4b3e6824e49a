/** A name's first word, without case or accents, so that "Zoë Hill" matches "zoe 🎈". Empty if it has none. */
export const comparableFirstName = (name: string): string =>
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/u.exec(
    name
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]|['’]/g, "")
      .toLowerCase(),
  )?.[0] ?? "";
