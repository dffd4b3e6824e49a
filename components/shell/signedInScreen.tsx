import * as screens from "./signedInScreens";

type Screens = typeof screens;

/** On a phone a screen is simply there. The web twin downloads it, with a spinner unless it is `unseen`. */
export const signedInScreen = <Name extends keyof Screens>(
  name: Name,
  _options?: { unseen: boolean },
): Screens[Name] => screens[name];
