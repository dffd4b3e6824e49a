import { getHeadStart } from "./components/shell/headStart";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run first
void getHeadStart().finally(() => require("expo-router/entry"));
