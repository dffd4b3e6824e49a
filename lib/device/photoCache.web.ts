/** expo-image keeps nothing in a browser, and so can stay out of the first download. */
export const forgetPhotos = (): Promise<unknown> => Promise.resolve();
