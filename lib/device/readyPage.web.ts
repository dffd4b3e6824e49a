import { FORM_LIVE_EVENT } from "@shared/ready-page";
import { invitationInPage } from "../early/invitation";

/** The group that the server found for this code when it sent the page. */
export function groupNamedByPage(code: string | undefined): string | undefined {
  const invitation = invitationInPage();
  return invitation.code === code ? invitation.groupName : undefined;
}

export function takeOverReadyPage(): void {
  window.dispatchEvent(new Event(FORM_LIVE_EVENT));
}
