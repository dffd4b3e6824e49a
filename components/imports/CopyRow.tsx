import { isGiverList, type WishList } from "@shared/api";
import { listAsText, shownTo, wishesToShare } from "@shared/list-export";
import { useState, type ReactNode } from "react";
import { wishCount } from "@/components/lists/listWords";
import { AppText } from "@/components/ui/AppText";
import { CheckRow, LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { saveListFile } from "@/lib/device/listFiles";
import { shareText } from "@/lib/device/sharing";
import { showFailure } from "@/lib/ui/toast";
import { listAsCsv } from "@/lib/wording/listCsv";
import { openImport } from "./pastedList";

interface CopyProps {
  list: WishList;
  /** The viewer's own list, or their child's. */
  managed?: boolean;
}

const attempt = (work: Promise<void>): void => void work.catch(showFailure);

function TextCopy({ list }: CopyProps): ReactNode {
  const [withLimited, setWithLimited] = useState(false);
  const { name } = list.owner;
  const wishes = wishesToShare(list, withLimited);
  const audiences = list.items.map(shownTo);
  const disabled = wishes.length === 0;
  const text = (): string => listAsText(name, wishes);
  const contents = [
    `The text holds ${wishCount(wishes.length)}${isGiverList(list) ? " that nobody has claimed" : ""}.`,
    audiences.includes("none") && "Private ones stay out.",
    isGiverList(list) && `Keep it from ${name}, who could tell what is missing.`,
  ];
  return (
    <>
      <RowGroup>
        {audiences.includes("some") && (
          <CheckRow
            title="Include wishes for chosen groups"
            checked={withLimited}
            onChange={setWithLimited}
          />
        )}
        <LinkRow
          icon="share-outline"
          title="Send as text"
          chevron={false}
          disabled={disabled}
          onPress={() => attempt(shareText(text()))}
        />
        <LinkRow
          icon="list-outline"
          title="Save as text to print"
          chevron={false}
          disabled={disabled}
          onPress={() => attempt(saveListFile("wish-list.txt", "text/plain", text()))}
        />
      </RowGroup>
      <AppText kind="detail" ink="muted">
        {contents.filter(Boolean).join(" ")}
      </AppText>
    </>
  );
}

/** The one row at the foot of a list for taking wishes in and out. */
export function CopyRow({ list, managed }: CopyProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const title = managed ? "Import or share" : "Share or print";
  const hasWishes = list.items.length > 0;
  function startImport(): void {
    setOpen(false);
    openImport(list.owner.id);
  }
  return (
    <>
      <LinkRow icon="share-outline" title={title} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {managed && (
          <RowGroup>
            <LinkRow
              icon="add"
              title="Add a whole list"
              detail="Paste it, or choose a file"
              onPress={startImport}
            />
            {hasWishes && (
              <LinkRow
                icon="copy-outline"
                title="Save as CSV"
                detail="Every wish, for a spreadsheet"
                chevron={false}
                onPress={() => attempt(saveListFile("wish-list.csv", "text/csv", listAsCsv(list)))}
              />
            )}
          </RowGroup>
        )}
        {hasWishes && <TextCopy list={list} />}
      </Sheet>
    </>
  );
}
