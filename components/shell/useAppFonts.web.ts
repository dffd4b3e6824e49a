/** The page declares the fonts, and the browser paints without waiting for them. */
export const useAppFonts = (): boolean => true;
