import AsyncStorage from "@react-native-async-storage/async-storage";
import { ACCOUNT_ENTRY_PREFIX, accountEntryKey } from "./storageKeys";

export interface AccountStorage {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

let opened: AccountStorage | null = null;

/** Storage under one user's id. Once closed it ignores writes, so a late one cannot bring anything back. */
export function openAccountStorage(userId: string): AccountStorage {
  const keyOf = (name: string): string => accountEntryKey(userId, name);
  const storage: AccountStorage = {
    getItem: (name) => AsyncStorage.getItem(keyOf(name)),
    setItem: async (name, value) => {
      if (opened === storage) await AsyncStorage.setItem(keyOf(name), value);
    },
    removeItem: (name) => AsyncStorage.removeItem(keyOf(name)),
  };
  opened = storage;
  return storage;
}

export const currentAccountStorage = (): AccountStorage | null => opened;

export function closeAccountStorage(): void {
  opened = null;
}

/** Erases what is stored for every account, or for all but one. */
export async function eraseAccountStorage(keptUserId?: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter(
    (key) => key.startsWith(ACCOUNT_ENTRY_PREFIX) && key.split("/")[1] !== keptUserId,
  );
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}
