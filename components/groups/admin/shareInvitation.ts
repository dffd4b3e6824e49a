import type { Group } from "@shared/api";
import { invitationText } from "@shared/input/invite";
import { shareText } from "@/lib/device/sharing";

export function shareInvitation({ name, inviteCode, inviteUrl }: Group): void {
  if (inviteCode && inviteUrl) void shareText(invitationText(name, inviteCode, inviteUrl));
}
