import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { activeAccount, bearerHeader } from "@/lib/activeAccount";
import { useCell } from "@/lib/cell";
import { serverAddress } from "@/lib/serverAddress";

interface ServerPhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  /** A `photoUrl` or `avatarUrl` from the server. */
  path: string;
  /** Empty when the text beside it says the same. */
  label: string;
}

export function ServerPhoto({ path, label, contentFit = "cover", style }: ServerPhotoProps): ReactNode {
  const token = useCell(activeAccount)?.token;
  if (!token) return null;
  return (
    <Image
      source={{ uri: serverAddress() + path, headers: bearerHeader(token) }}
      recyclingKey={path}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={style}
    />
  );
}
