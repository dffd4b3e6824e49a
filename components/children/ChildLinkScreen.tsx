import type { AcceptedChildLink, ChildLinkOffer } from "@shared/api";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { EmptyView } from "@/components/ui/EmptyView";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { useMe } from "@/context/session";
import { useAcceptChildLink, useChildLinkOffer } from "@/hooks/resources/childLinks";
import { useIsStillHere } from "@/hooks/ui/useIsStillHere";
import { failedWith } from "@/lib/api/failure";
import { leaveScreen } from "@/lib/ui/navigation";
import { showToast } from "@/lib/ui/toast";
import { offerWords } from "./linkWords";

function Offer({ offer, token }: { offer: ChildLinkOffer; token: string }): ReactNode {
  const { title, message, accept, done } = offerWords(offer);
  const { email } = useMe();
  const acceptLink = useAcceptChildLink();
  const isStillHere = useIsStillHere();

  const finish = ({ kind }: AcceptedChildLink): void => {
    showToast(done);
    if (isStillHere()) router.dismissTo(kind === "own-account" ? "/my-list" : "/children");
  };

  return (
    <EmptyView icon="happy-outline" ink="child" title={title} message={message}>
      <ActionButton
        title={accept}
        busy={acceptLink.isPending}
        onPress={() => acceptLink.attempt(token, finish)}
      />
      <ActionButton title="Not now" look="quiet" onPress={() => leaveScreen()} />
      <AppText kind="detail" ink="muted" centered>
        {`Signed in as ${email}`}
      </AppText>
    </EmptyView>
  );
}

/** Opening a link only shows what it would do. Accepting takes a tap. */
export function ChildLinkScreen(): ReactNode {
  const token = useLocalSearchParams<{ "#"?: string }>()["#"] ?? "";
  const query = useChildLinkOffer(token);
  const { error } = query;
  return (
    <ModalScreen title="A child's list">
      {failedWith(error, "NOT_FOUND", "FORBIDDEN") ? (
        <EmptyView icon="link-outline" ink="muted" title="You can't use this link" message={error.message} />
      ) : (
        <Loaded query={query}>{(offer) => <Offer offer={offer} token={token} />}</Loaded>
      )}
    </ModalScreen>
  );
}
