import type { ReactNode } from "react";
import { listAddress } from "@/components/lists/addresses";
import { wishCount } from "@/components/lists/listWords";
import { ModeBar } from "@/components/lists/ModeBar";
import { WishScroller } from "@/components/lists/WishScroller";
import { TickBar, TickCard } from "@/components/lists/WishTicks";
import { ActionButton } from "@/components/ui/ActionButton";
import { PushedScreen } from "@/components/ui/Screens";
import { Tag } from "@/components/ui/Tag";
import { useTicks } from "@/hooks/ui/useTicks";
import { leaveOrAsk } from "@/hooks/ui/useUnsavedInput";
import type { PreviewRow } from "./previewRows";
import { useImportSave } from "./useImportSave";

interface ImportPreviewProps {
  ownerId: string;
  rows: PreviewRow[];
  onEdit: () => void;
}

const markOf = ({ isOnList, draft }: PreviewRow): string =>
  [isOnList && "Already on the list", draft.private && "Private"].filter(Boolean).join(" · ");

export function ImportPreview({ ownerId, rows, onEdit }: ImportPreviewProps): ReactNode {
  const ticks = useTicks(
    rows,
    rows.filter(({ isOnList }) => !isOnList),
  );
  const chosen = rows.filter(({ id }) => ticks.has(id));
  const { save, isBusy, isSent } = useImportSave(ownerId, chosen);
  const shownTicks = isSent ? { ...ticks, toggle: () => undefined } : ticks;

  return (
    <PushedScreen title={`${wishCount(rows.length)} found`} backTo={listAddress(ownerId)} scroll={false}>
      <ModeBar hint={isSent && !isBusy ? "Try again. None will be added twice." : "Untick any to leave out."}>
        <ActionButton
          title="Change"
          label="Change the list"
          look="outline"
          compact
          disabled={isSent}
          onPress={() => leaveOrAsk(onEdit, ticks.isChanged ? ["Changing the list resets its ticks."] : [])}
        />
      </ModeBar>
      <WishScroller
        rows={rows}
        renderRow={(row) => {
          const mark = markOf(row);
          return (
            <TickCard wish={row} ticks={shownTicks} state={mark} badges={mark ? <Tag text={mark} /> : null} />
          );
        }}
      />
      <TickBar
        all={isSent ? undefined : { ticked: chosen.length === rows.length, onChange: ticks.setAll }}
        title={chosen.length > 0 ? `Add ${wishCount(chosen.length)}` : "Add wishes"}
        disabled={chosen.length === 0}
        busy={isBusy}
        onPress={save}
      />
    </PushedScreen>
  );
}
