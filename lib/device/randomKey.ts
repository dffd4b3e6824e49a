import { getRandomValues } from "expo-crypto";

// Not randomUUID: browsers lack it on a plain-http page, such as a server on the home network.
export const randomKey = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, "0")).join("");
