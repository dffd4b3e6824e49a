import { INVITATION_META } from "@shared/ready-page";

/** Empty unless the page was asked for with a code that works. */
export function invitationInPage(): { code?: string; groupName?: string } {
  const meta = document.querySelector<HTMLMetaElement>(`meta[name="${INVITATION_META}"]`);
  return Object.fromEntries(new URLSearchParams(meta?.content));
}
