import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useAskClaimer } from "@/hooks/resources/gifts";
import { showToast } from "@/lib/ui/toast";
import { monthInWords } from "@/lib/wording/dateWords";

/** For another giver's claim that has long gone unpurchased. `month` is `YYYY-MM`. */
export function OldClaim({ itemId, month }: { itemId: string; month: string }): ReactNode {
  const asking = useAskClaimer();
  return (
    <>
      <Callout text={`Claimed in ${monthInWords(month)}, and not yet purchased. Asking is anonymous.`} />
      <ActionButton
        title="Ask “Still getting this?”"
        look="outline"
        busy={asking.isPending}
        onPress={() =>
          asking.attempt(itemId, () => showToast("Asked. If they unclaim it, it shows as available."))
        }
      />
    </>
  );
}
