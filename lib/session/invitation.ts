import { CHILD_LINK_PATH, type SignUpInvitation } from "@shared/api";
import { readInviteCode } from "@shared/input/invite";

/** The invitation or child link that an in-app path holds, if any. */
export function invitationIn(path: string | null): SignUpInvitation {
  if (path?.startsWith(CHILD_LINK_PATH)) return { childLinkToken: path.split("#")[1] };
  const code = path?.startsWith("/join/") ? readInviteCode(path) : undefined;
  return code?.ok ? { inviteCode: code.value } : {};
}
