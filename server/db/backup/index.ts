export { startDailyBackups } from "./daily";
export { restoreBackup } from "./restore";
export { saveBackup, streamBackup, writeBackup } from "./write";
