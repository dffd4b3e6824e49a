export const SCREENS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tabletUpright: { width: 768, height: 1024 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1280, height: 800 },
};

export type ScreenName = keyof typeof SCREENS;
