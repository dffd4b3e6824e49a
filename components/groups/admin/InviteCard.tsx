import type { Group } from "@shared/api";
import { spacedInviteCode } from "@shared/input/invite";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Panel } from "@/components/ui/Panel";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Spinner } from "@/components/ui/Spinner";
import { RADIUS, SPACE, WIDTH } from "@/constants/metrics";
import { QR_PLATE } from "@/constants/palette";
import { useGroupProgress } from "@/hooks/resources/groups";
import { useDownload } from "@/hooks/ui/useDownload";
import { copyText } from "@/lib/device/clipboard";
import { shareInvitation } from "./shareInvitation";

const ON_THIS_COMPUTER = /^https?:\/\/(?:localhost|127(?:\.\d+){3}|\[::1\])[:/]/;
const QR_SIZE = 168;

const downloadQrCode = (): Promise<typeof import("./InviteQrCode")> => import("./InviteQrCode");

export function InviteCard({ group }: { group: Group }): ReactNode {
  const { inviteCode, inviteUrl } = group;
  const qrCode = useDownload("QR code", downloadQrCode);
  if (useGroupProgress(group.id).isRegenerating) return <Spinner />;
  if (!inviteCode || !inviteUrl) return null;
  return (
    <>
      {ON_THIS_COMPUTER.test(inviteUrl) && (
        <Callout
          ink="warning"
          text="This link works only on this computer. To invite others, the server needs a public address (PUBLIC_URL)."
        />
      )}
      <Panel style={styles.card}>
        <View>
          <AppText kind="label" ink="muted" centered>
            Invite code
          </AppText>
          <AppText kind="title" centered selectable style={styles.code}>
            {spacedInviteCode(inviteCode)}
          </AppText>
        </View>
        <ActionButton
          title="Share invitation"
          icon="share-outline"
          onPress={() => shareInvitation(group)}
          style={styles.share}
        />
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.plate}>
          <View style={styles.qrCode}>
            {qrCode && <qrCode.InviteQrCode url={inviteUrl} size={QR_SIZE} />}
          </View>
        </View>
        <AppText kind="detail" ink="muted" centered>
          Anyone with the code or the link can join and see the lists in this group.
        </AppText>
      </Panel>
      <RowGroup>
        <LinkRow
          icon="link-outline"
          title="Copy link"
          detail={inviteUrl}
          chevron={false}
          onPress={() => void copyText(inviteUrl, "Link copied")}
        />
        <LinkRow
          icon="copy-outline"
          title="Copy code"
          chevron={false}
          onPress={() => void copyText(inviteCode, "Code copied")}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  code: { letterSpacing: 2 },
  share: { width: "100%", maxWidth: WIDTH.dialog, alignSelf: "center" },
  qrCode: { width: QR_SIZE, height: QR_SIZE },
  plate: {
    alignSelf: "center",
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: QR_PLATE.ground,
  },
});
