/** On a phone, links arrive through `app/+native-intent.ts`. */
export const launchAddress = (): string | null => null;
