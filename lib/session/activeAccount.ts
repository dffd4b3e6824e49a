import { activeAccountOf } from "./reducer";
import { sessionView } from "./store";

/** Who the screens and requests act for: undefined during start-up, null for nobody. */
export const activeAccount = sessionView(activeAccountOf);

export const bearerHeader = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });
