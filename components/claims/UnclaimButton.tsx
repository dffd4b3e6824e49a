import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Txt } from "@/components/ui/Txt";

interface UnclaimButtonProps {
  purchased: boolean;
  busy: boolean;
  onPress: () => void;
}

/** A purchase cannot be unclaimed, so it gets the way there in place of the button. */
export function UnclaimButton({ purchased, ...button }: UnclaimButtonProps): ReactNode {
  if (!purchased) return <ActionButton title="Unclaim" look="quietDestructive" {...button} />;
  return (
    <Txt kind="detail" ink="muted" centered>
      To unclaim it, untick Purchased first.
    </Txt>
  );
}
