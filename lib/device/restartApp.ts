import { reloadAppAsync } from "expo";

export const restartApp = (): void => void reloadAppAsync();
