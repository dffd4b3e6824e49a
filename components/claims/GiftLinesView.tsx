import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { LongList } from "@/components/ui/LongList";
import { SPACE, TARGET } from "@/constants/metrics";
import { AfterTheDay } from "./AfterTheDay";
import { CardSlice } from "./CardSlice";
import { ClaimSheet } from "./ClaimSheet";
import type { GiftEntry } from "./giftEntries";
import type { CardLine, ClaimsLine, SectionLine } from "./giftLines";
import { MissingPeople } from "./MissingPeople";
import { MyClaimRow } from "./MyClaimRow";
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

const turnsToOthers = (line: CardLine): boolean =>
  line.kind === "missing" || (line.kind === "gift" && line.recipient !== undefined);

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

  function contentOf(line: Exclude<CardLine, SectionLine>): ReactNode {
    if (line.kind === "subtotal")
      return (
        <AppText kind="badge" ink="muted" style={styles.subtotal}>
          {line.text}
        </AppText>
      );
    if (line.kind === "missing") return <MissingPeople key={line.key} people={line.people} />;
    const { entry, recipient, isOverdue } = line;
    return (
      <>
        <MyClaimRow
          entry={entry}
          recipient={recipient}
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

  const renderLine = (line: ClaimsLine, above: ClaimsLine | undefined): ReactElement =>
    line.kind === "section" ? (
      <SectionHead line={line} />
    ) : (
      <CardSlice isLast={line.isLast} isParted={above?.kind !== "section" && turnsToOthers(line)}>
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
        renderItem={({ item, index }) => renderLine(item, lines[index - 1])}
      />
      {opened?.claim && <ClaimSheet claim={opened.claim} actions={actions} onClose={close} />}
      {opened?.record && <RecordSheet record={opened.record} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  subtotal: { paddingLeft: TARGET + SPACE.sm, paddingRight: SPACE.md, paddingBottom: 6 },
});
