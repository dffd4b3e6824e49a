// What the build, the server and the app agree on about the ready page: see docs/architecture.md.

/** The id of the element that holds `ReadyScreens` as JSON. */
export const READY_SCREENS_ID = "ready-screens";
/** The id of the element that shows one of them until the app takes over. public/index.html styles it. */
export const READY_PAGE_ID = "ready-page";
/** The app sends this to the window once its own sign-in form works. */
export const FORM_LIVE_EVENT = "gift-list:form-live";
/** Stands for the group's name in the invitation's HTML. */
export const GROUP_NAME_SLOT = "{group}";
export const INVITATION_META = "invitation";

export interface ReadyLayout {
  /** The media query of the windows that it is for. The first layout that matches is shown. */
  media: string;
  html: string;
}

export interface ReadyScreen {
  css: string;
  layouts: ReadyLayout[];
}

export type ReadyScreens = Record<"signIn" | "invitation", ReadyScreen>;

/** Both values are percent-encoded, so that neither can be read as markup. */
export const withInvitation = (page: string, code: string, groupName: string): string =>
  page.replace(
    "</head>",
    (end) => `<meta name="${INVITATION_META}" content="${new URLSearchParams({ code, groupName })}">${end}`,
  );
