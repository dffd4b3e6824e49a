/** A phone's keychain is never emptied for lack of use, so a phone has no recovery cookies. */
export const usesRecovery: boolean = false;

export const recoveryKey = (): string | undefined => undefined;

export const deleteRecoveryKey = (): void => undefined;
