import { createHash, randomBytes, randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export const randomSecret = (): string => randomBytes(32).toString("base64url");

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join("");

export const digest = (secret: string): string => createHash("sha256").update(secret).digest("hex");

export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long without a stored password as with one, so the time does not tell who has an account. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, password);
  await hash(password);
  return false;
}
