// The parts of PostgreSQL's wire protocol that are needed to pass messages to the engine. A message is a type byte, a
// four-byte length that counts itself, and a body.

const typeByte = (letter: string): number => letter.charCodeAt(0);

function message(letter: string, body: string): Buffer {
  const bytes = Buffer.from(`${letter}....${body}`, "latin1");
  bytes.writeInt32BE(body.length + 4, 1);
  return bytes;
}

const READY_AND_IDLE = message("Z", "I");
const BATCH_ENDINGS = new Set(["Q", "S", "H"].map(typeByte));

/** AuthenticationOk and ReadyForQuery. */
export const STARTUP_REPLY = Buffer.concat([message("R", "\0\0\0\0"), READY_AND_IDLE]);
export const PARSE_COMPLETE = message("1", "");
export const ROLLBACK = message("Q", "rollback\0");

/** The startup message alone has no type byte, and so begins with the top byte of its length. */
export const isStartup = (bytes: Uint8Array): boolean => bytes[0] === 0;

/** Query, Sync and Flush are the messages after which a client waits for an answer. */
export const endsBatch = (bytes: Uint8Array): boolean => BATCH_ENDINGS.has(bytes[0]!);

export const endsOutsideTransaction = (reply: Uint8Array): boolean =>
  READY_AND_IDLE.equals(reply.subarray(-READY_AND_IDLE.length));

export const beginsWithParseComplete = (reply: Uint8Array): boolean => reply[0] === PARSE_COMPLETE[0];

/** The Parse message of a named statement, if the batch begins with one. */
export function leadingNamedParse(batch: Uint8Array): Buffer | null {
  if (batch[0] !== typeByte("P") || batch[5] === 0) return null;
  const bytes = Buffer.from(batch.buffer, batch.byteOffset, batch.length);
  return bytes.subarray(0, 1 + bytes.readInt32BE(1));
}

/** Unlike Buffer.concat, never a view of Node's buffer pool, all of which would be copied between threads. */
export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = Buffer.allocUnsafeSlow(parts.reduce((length, part) => length + part.length, 0));
  let filled = 0;
  for (const part of parts) {
    whole.set(part, filled);
    filled += part.length;
  }
  return whole;
}
