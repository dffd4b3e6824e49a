import type { ReactNode } from "react";
import QRCode from "react-native-qrcode-svg";
import { QR_PLATE } from "@/constants/palette";

/** On the web it is a download of its own, since its libraries are large. */
export function InviteQrCode({ url, size }: { url: string; size: number }): ReactNode {
  return <QRCode value={url} size={size} color={QR_PLATE.ink} backgroundColor={QR_PLATE.ground} />;
}
