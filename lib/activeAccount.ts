import { createCell } from "./cell";

export interface Account {
  userId: string;
  token: string;
}

/** Who is signed in on this device: undefined until storage has been read, null for nobody. */
export const activeAccount = createCell<Account | null | undefined>(undefined);

/** The last token that the server answered with `UNAUTHENTICATED`. */
export const refusedToken = createCell<string | null>(null);

export const bearerHeader = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });
