// A web page that buzzes is a surprise, so the browser gives no haptics.
export const feelTap = (): void => undefined;

export const feelSuccess = (): void => undefined;
