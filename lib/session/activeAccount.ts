import { createStore } from "../utils/store";

export interface Account {
  userId: string;
  token: string;
}

/** Who is signed in on this device: undefined until storage has been read, null for nobody. */
export const activeAccount = createStore<Account | null | undefined>(undefined);

/** The last token that the server answered with `UNAUTHENTICATED`. */
export const refusedToken = createStore<string | null>(null);

export const bearerHeader = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });
