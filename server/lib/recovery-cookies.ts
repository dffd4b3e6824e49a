/**
 * Two cookies that together hold a session. One is HttpOnly and encrypted, and the other is its key. The app can
 * delete the key with no server, and what is left is then useless also to someone with the browser's developer tools.
 */
import { createCipheriv, createHash, createHmac } from "node:crypto";
import { RECOVERY_KEY_COOKIE } from "@shared/recovery";
import { parse, serialize } from "cookie";

const SEALED_COOKIE = "gift-list.recovery";
const SEALED_PATH = "/api/auth/recovery";
/** As long as a session lasts, which is also the most that browsers allow. */
const KEPT_SECONDS = 400 * 24 * 60 * 60;
const AS_CHILD = "child";

interface KeptSession {
  token: string;
  /** The browser was showing the child's screen. */
  asChild: boolean;
}

/** Encrypts, and run again decrypts. A key serves one token only, so the counter can start at zero. */
const crypt = (key: string, bytes: Buffer): Buffer =>
  createCipheriv("aes-256-ctr", createHash("sha256").update(key).digest(), Buffer.alloc(16)).update(bytes);

/** Values for `Set-Cookie`. A session's key is always the same, so replies to two tabs may arrive in any order. */
export function recoveryCookies({ token, asChild }: KeptSession, publicUrl: string): string[] {
  const key = createHmac("sha256", token).update(RECOVERY_KEY_COOKIE).digest("base64url");
  const sealed = crypt(key, Buffer.from(asChild ? `${token} ${AS_CHILD}` : token)).toString("base64url");
  const both = { maxAge: KEPT_SECONDS, secure: publicUrl.startsWith("https:") };
  return [
    serialize(SEALED_COOKIE, sealed, { ...both, path: SEALED_PATH, httpOnly: true, sameSite: "strict" }),
    // Lax, so that a page which was opened from a mail or a chat is sure to see it.
    serialize(RECOVERY_KEY_COOKIE, key, { ...both, path: "/", sameSite: "lax" }),
  ];
}

/** Cookies that do not belong together give a token that no session has. */
export function readRecoveryCookies(header: string): KeptSession | undefined {
  const { [SEALED_COOKIE]: sealed, [RECOVERY_KEY_COOKIE]: key } = parse(header);
  if (!sealed || !key) return undefined;
  const [token = "", mark] = crypt(key, Buffer.from(sealed, "base64url")).toString().split(" ");
  return { token, asChild: mark !== undefined };
}
