import type { MailSwitches } from "./mail";
import type { Birthday } from "./people";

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

export interface Me extends Birthday, MailSwitches {
  id: string;
  email: string;
  /** True once a mail to the address has been redeemed. */
  emailProven: boolean;
  /** The address turned out to be someone else's. It still signs in with the password, and gets no mail. */
  needsEmail: boolean;
  hasPassword: boolean;
  /** Empty until the person has chosen one. */
  displayName: string;
  nameLocked: boolean;
  avatarUrl: string | null;
  background: Background;
  christmasMode: boolean;
  notifyEvents: boolean;
  notifyActivity: boolean;
  /** Null until a device has reported one. */
  timeZone: string | null;
  /** A phone of theirs schedules reminders, so none are mailed. */
  phoneReminds: boolean;
  /** Whom this person usually gives with. Nobody else sees it. */
  partnerId: string | null;
}

/** What the app says of the device that it runs on. */
export interface DeviceReport {
  timeZone: string;
  schedulesReminders: boolean;
}

export type MeChanges = Partial<
  Pick<
    Me,
    | keyof Birthday
    | keyof MailSwitches
    | "displayName"
    | "background"
    | "christmasMode"
    | "notifyEvents"
    | "notifyActivity"
    | "partnerId"
  > &
    DeviceReport
> & { pushToken?: string | null };

export interface Credentials {
  email: string;
  password: string;
}

/** Either lets a new account in where sign-up is by invitation. Neither joins anything. */
export interface SignUpInvitation {
  inviteCode?: string;
  childLinkToken?: string;
}

export interface NewAccount extends Credentials, SignUpInvitation {}

/** The invitation goes with the mailed link, to whichever device opens it. */
export interface LinkRequest extends SignUpInvitation {
  email: string;
}

/** The answer to `WHOSE_ACCOUNT`. */
export const ACCOUNT_ANSWERS = ["mine", "not-mine"] as const;
export type AccountAnswer = (typeof ACCOUNT_ANSWERS)[number];

export type LinkProof = ({ token: string } | { email: string; code: string }) &
  SignUpInvitation & { existing?: AccountAnswer };

export interface SignedIn {
  token: string;
  user: Me;
}

export interface RedeemedLink extends SignedIn {
  inviteCode: string | null;
  /** The person has no password, or may have forgotten it. */
  offerPassword: boolean;
}

export interface EmailChange {
  email: string;
  /** Not needed just after signing in by mail. */
  currentPassword?: string;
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
