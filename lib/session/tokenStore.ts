import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { Account } from "./reducer";

const TOKEN_KEY = "gift-list.token";
// The iOS keychain outlives a reinstall and AsyncStorage does not, so a token counts only beside its user id.
const USER_KEY = "gift-list.user";
const PARENT_KEY = "gift-list.parent";
const NO_PARENT = "none";
// Background fetches run while the phone is locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadAccount(): Promise<Account | null> {
  const [userId, parentId, token] = await Promise.all([
    AsyncStorage.getItem(USER_KEY),
    AsyncStorage.getItem(PARENT_KEY),
    SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN),
  ]);
  if (userId && token) return { userId, token, ...(parentId && parentId !== NO_PARENT && { parentId }) };
  await eraseAccount();
  return null;
}

export async function saveAccount({ userId, token, parentId = NO_PARENT }: Account): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN);
  await AsyncStorage.multiSet([
    [USER_KEY, userId],
    [PARENT_KEY, parentId],
  ]);
}

export async function eraseAccount(): Promise<void> {
  await AsyncStorage.multiRemove([USER_KEY, PARENT_KEY]);
  await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN);
}

/** On a phone nothing else changes the stored account. */
export function watchStoredAccount(_onChange: () => void): () => void {
  return () => undefined;
}
