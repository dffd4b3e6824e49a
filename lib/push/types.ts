export interface NotificationText {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface TimedMessage extends NotificationText {
  at: Date;
}

/** "askable" can still show the system's prompt; "denied" can be undone only in the system's settings. */
export type PushPermission = "granted" | "askable" | "denied" | "unsupported";

/** All that the app asks of notifications. A push vendor would be one more version of this. */
export interface PushService {
  /** Readies this device to hear of changes, and gives its token for the server. Null where it cannot. */
  register: () => Promise<string | null>;
  /** Reports each message that is tapped, also the one that started the app, until the result is called. */
  onMessage: (listener: (message: Pick<NotificationText, "path">) => void) => () => void;
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<PushPermission>;
  /** Makes the nearest of these, which come soonest first, the only messages that wait. */
  schedule: (wanted: TimedMessage[]) => Promise<void>;
  show: (message: NotificationText) => Promise<void>;
  /** Undoes `register`, and removes every message, waiting or delivered. */
  forget: () => Promise<void>;
}
