/** Scripts can read and delete this cookie. Without it, the one that they cannot is of no use. */
export const RECOVERY_KEY_COOKIE = "gift-list.recoverable";

/** A session as a browser had stored it. */
export interface RecoveredSession {
  token: string;
  /** While the session is handed over, the child's id. */
  userId: string;
  /** Set while the session is handed over. */
  parentId: string | null;
}
