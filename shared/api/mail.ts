/** The mail that a person can stop. Mail for signing in is not among it. */
export const MAIL_KINDS = ["reminders", "nudges", "claims", "digest"] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

/** The kinds that tell of unread notices. */
export type NoticeMailKind = Exclude<MailKind, "reminders">;

/** Each kind's switch on the account. */
export const MAIL_SWITCHES = {
  reminders: "mailReminders",
  nudges: "mailNudges",
  claims: "mailClaims",
  digest: "mailDigest",
} as const satisfies Record<MailKind, string>;

export type MailSwitches = Record<(typeof MAIL_SWITCHES)[MailKind], boolean>;
