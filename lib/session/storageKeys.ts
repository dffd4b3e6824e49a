// The early script reads these too, and must not pull in the app.
import type { SignInProgress } from "./reducer";

export const ACCOUNT_KEY = "gift-list.account";

export const ACCOUNT_ENTRY_PREFIX = "gift-list/";

export const accountEntryKey = (userId: string, name: string): string =>
  `${ACCOUNT_ENTRY_PREFIX}${userId}/${name}`;

export const progressKey = (field: keyof SignInProgress): string => `gift-list.${field}`;
