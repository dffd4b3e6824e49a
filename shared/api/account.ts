export const BACKGROUNDS = [
  "default",
  "blush",
  "mint",
  "sky",
  "sand",
  "sunset",
  "lagoon",
  "lavender",
] as const;
export type Background = (typeof BACKGROUNDS)[number];

export interface Me {
  id: string;
  email: string;
  hasPassword: boolean;
  /** Empty until the person has chosen one. */
  displayName: string;
  nameLocked: boolean;
  avatarUrl: string | null;
  background: Background;
  christmasMode: boolean;
  notifyEvents: boolean;
  notifyActivity: boolean;
}

export type MeChanges = Partial<
  Pick<Me, "displayName" | "background" | "christmasMode" | "notifyEvents" | "notifyActivity">
> & { pushToken?: string | null };

export interface Credentials {
  email: string;
  password: string;
}

export type LinkProof = { token: string } | { email: string; code: string };

export interface SignedIn {
  token: string;
  user: Me;
}

export interface PasswordChange {
  password: string;
  /** Not needed when there is no password yet, or just after signing in by mail. */
  currentPassword?: string;
}

export interface Health {
  ok: boolean;
  /** False when mail is written to the server's outbox and not sent. */
  mail: boolean;
  problems: ("database" | "storage" | "mail")[];
}
