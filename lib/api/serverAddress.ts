import { RequestFailure } from "./failure";

/** Where the server is, without a closing slash. Set at build time by `EXPO_PUBLIC_API_URL`. */
export function serverAddress(): string {
  const address: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new RequestFailure("UNAVAILABLE", "This build has no server: set EXPO_PUBLIC_API_URL.");
  if (!__DEV__ && !address.startsWith("https://"))
    throw new RequestFailure(
      "UNAVAILABLE",
      "EXPO_PUBLIC_API_URL must start with https:// in a release build.",
    );
  return address.replace(/\/+$/, "");
}
