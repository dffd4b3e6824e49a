/**
 * Sessions that this device has left wait here until the server can be told. Only a token's digest is kept,
 * which can end its session and do nothing else.
 */
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { callApi } from "../api/client";

// A key each, so that two tabs never overwrite each other's.
const PREFIX = "gift-list.revoke.";

export const queueRevocation = (token: string): Promise<void> =>
  AsyncStorage.setItem(PREFIX + bytesToHex(sha256(token)), "waiting");

/** What cannot be sent now stays for the next time. */
export async function sendRevocations(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  await Promise.allSettled(
    keys.map(async (key) => {
      await callApi("POST /auth/revoke", { body: { tokenHash: key.slice(PREFIX.length) } });
      await AsyncStorage.removeItem(key);
    }),
  );
}
