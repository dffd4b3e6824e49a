import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { SetupError } from "../../lib/setup-error";
import { entry, FORMAT_VERSION, header, type Entry, type Header } from "./format";

export interface Backup {
  header: Header;
  /** Throws, at the latest after the last entry, if the file is damaged or cut short. */
  entries: AsyncGenerator<Entry>;
}

/** Not readline, which in newer Nodes also ends a line at U+2028, a character that a wish may hold. */
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding("utf8");
  let partial = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split("\n");
    lines[0] = partial + lines[0];
    partial = lines.pop()!;
    yield* lines;
  }
}

export const fromNewerRelease = (file: string): SetupError =>
  new SetupError(`${file} was made by a newer release of Gift List. Upgrade, then restore it.`);

async function readHeader(file: string, lines: AsyncGenerator<string>): Promise<Header> {
  try {
    return header.parse(JSON.parse((await lines.next()).value));
  } catch (error) {
    const couldNotOpen = error instanceof Error && "syscall" in error;
    throw couldNotOpen ? error : new SetupError(`${file} is not a Gift List backup.`);
  }
}

async function* readEntries(file: string, lines: AsyncGenerator<string>): AsyncGenerator<Entry> {
  const damaged = new SetupError(`${file} is damaged or cut short, so nothing was restored.`);
  let last: Entry | undefined;
  try {
    for await (const line of lines) yield (last = entry.parse(JSON.parse(line)));
  } catch {
    throw damaged;
  }
  if (!last || !("end" in last)) throw damaged;
}

export async function readBackup<Result>(
  file: string,
  consume: (backup: Backup) => Promise<Result>,
): Promise<Result> {
  const lines = linesOf(file);
  try {
    const found = await readHeader(file, lines);
    if (found.version > FORMAT_VERSION) throw fromNewerRelease(file);
    return await consume({ header: found, entries: readEntries(file, lines) });
  } finally {
    await lines.return(undefined);
  }
}
