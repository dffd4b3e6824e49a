// A web page that buzzes is a surprise, so the browser gives no haptics.
export const tapHaptic = (): void => undefined;

export const successHaptic = (): void => undefined;
