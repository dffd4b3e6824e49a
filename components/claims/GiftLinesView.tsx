import { useState, type ReactElement, type ReactNode } from "react";
import { LongList } from "@/components/ui/LongList";
import { AfterTheDay } from "./AfterTheDay";
import { CardSlice } from "./CardSlice";
import { ClaimSheet } from "./ClaimSheet";
import type { GiftEntry } from "./giftEntries";
import type { CardLine, ClaimsLine } from "./giftLines";
import { MissingPeople } from "./MissingPeople";
import { MyClaimRow } from "./MyClaimRow";
import { RecipientHead } from "./RecipientHead";
import { RecordSheet } from "./RecordSheet";
import { SectionHead } from "./SectionHead";
import type { ClaimActions } from "./useClaimActions";
import { useGiftActions } from "./useGiftActions";

interface GiftLinesViewProps {
  lines: ClaimsLine[];
  entries: GiftEntry[];
  actions: ClaimActions;
  inHistory?: boolean;
  empty: ReactElement;
}

/** Draws the shopping list or the history, and the sheet of the gift that is opened. */
export function GiftLinesView({
  lines,
  entries,
  actions,
  inHistory = false,
  empty,
}: GiftLinesViewProps): ReactNode {
  const giftActions = useGiftActions();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const opened = entries.find(({ key }) => key === openKey);
  const close = (): void => setOpenKey(null);
  // Once its claim is gone the sheet stays shut, even if Undo brings the claim back.
  if (openKey && !opened) close();

  function contentOf(line: CardLine): ReactNode {
    if (line.kind === "recipient") return <RecipientHead line={line} />;
    if (line.kind === "missing") return <MissingPeople key={line.key} people={line.people} />;
    const { entry, isOverdue } = line;
    return (
      <>
        <MyClaimRow
          entry={entry}
          inHistory={inHistory}
          onPurchased={actions.setPurchased}
          onOpen={setOpenKey}
        />
        {isOverdue && (
          <AfterTheDay
            entry={entry}
            actions={giftActions}
            onUnclaim={(claim) => void actions.unclaim(claim)}
          />
        )}
      </>
    );
  }

  const renderLine = (line: ClaimsLine): ReactElement =>
    line.kind === "section" ? (
      <SectionHead line={line} />
    ) : (
      <CardSlice isFirst={line.isFirst} isLast={line.isLast} isParted={line.kind !== "gift"}>
        {contentOf(line)}
      </CardSlice>
    );

  return (
    <>
      <LongList
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        // It would hide a section that arrives at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={empty}
        renderItem={({ item }) => renderLine(item)}
      />
      {opened?.claim && <ClaimSheet claim={opened.claim} actions={actions} onClose={close} />}
      {opened?.record && <RecordSheet record={opened.record} onClose={close} />}
    </>
  );
}
