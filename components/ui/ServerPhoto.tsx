import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { serverAddress } from "@/lib/api/serverAddress";
import { activeAccount, bearerHeader } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";

interface ServerPhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  /** A `photoUrl` or `avatarUrl` from the server. */
  path: string;
  /** Empty when the text beside it says the same. */
  label: string;
}

export function ServerPhoto({ path, label, contentFit = "cover", style }: ServerPhotoProps): ReactNode {
  const token = useStoreValue(activeAccount)?.token;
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
