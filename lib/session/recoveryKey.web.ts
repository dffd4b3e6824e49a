import { RECOVERY_KEY_COOKIE } from "@shared/recovery";

export const usesRecovery: boolean = true;

export const recoveryKey = (): string | undefined =>
  document.cookie.split("; ").find((cookie) => cookie.startsWith(`${RECOVERY_KEY_COOKIE}=`));

export function deleteRecoveryKey(): void {
  document.cookie = `${RECOVERY_KEY_COOKIE}=; Path=/; Max-Age=0`;
}
