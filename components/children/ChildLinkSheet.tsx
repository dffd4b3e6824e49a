import type { Child, ChildLinkKind } from "@shared/api";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { useCancelChildLinks, useCreateChildLink } from "@/hooks/resources/childLinks";
import { copyText } from "@/lib/device/clipboard";
import { shareText } from "@/lib/device/sharing";
import { showToast } from "@/lib/ui/toast";
import { LINK_LIFETIME, makerWords } from "./linkWords";

interface ChildLinkSheetProps {
  child: Child;
  kind: ChildLinkKind;
  onClose: () => void;
}

export function ChildLinkSheet({ child, kind, onClose }: ChildLinkSheetProps): ReactNode {
  const { title, explanation, message } = makerWords(kind, child.name);
  const createLink = useCreateChildLink();
  const cancelLinks = useCancelChildLinks();
  const [url, setUrl] = useState<string>();

  const cancel = (): void =>
    cancelLinks.attempt(child.id, () => {
      setUrl(undefined);
      showToast(`No link for ${child.name} works any more.`);
    });

  return (
    <Sheet visible title={title} onClose={onClose}>
      <AppText>{explanation}</AppText>
      {url ? (
        <>
          <ActionButton
            title="Share link"
            icon="share-outline"
            onPress={() => void shareText(`${message} ${url}`)}
          />
          <RowGroup>
            <LinkRow
              icon="link-outline"
              title="Copy link"
              detail={url}
              chevron={false}
              onPress={() => void copyText(url, "Link copied")}
            />
          </RowGroup>
          <AppText kind="detail" ink="muted">
            {LINK_LIFETIME}
          </AppText>
        </>
      ) : (
        <ActionButton
          title="Make a link"
          icon="link-outline"
          busy={createLink.isPending}
          onPress={() => createLink.attempt({ childId: child.id, kind }, (link) => setUrl(link.url))}
        />
      )}
      {child.hasOpenLinks && (
        <ActionButton
          title="Cancel unused links"
          look="quietDestructive"
          compact
          busy={cancelLinks.isPending}
          onPress={cancel}
        />
      )}
    </Sheet>
  );
}
