import * as screens from "./signedInScreens";

type Screens = typeof screens;

/** A phone has every screen in its bundle. The web version downloads it, with a spinner unless it is `unseen`. */
export const signedInScreen = <Name extends keyof Screens>(
  name: Name,
  _options?: { unseen: boolean },
): Screens[Name] => screens[name];
