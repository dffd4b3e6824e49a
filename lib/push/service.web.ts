import type { PushService } from "./types";

/** A closed page can be woken only through a push vendor. On the web, Events and the bell say it all. */
export const pushService: PushService = {
  register: async () => null,
  onMessage: () => () => undefined,
  permission: async () => "unsupported",
  askPermission: async () => "unsupported",
  schedule: async () => undefined,
  show: async () => undefined,
  forget: async () => undefined,
};
