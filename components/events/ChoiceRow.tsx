import { useState, type ReactNode } from "react";
import { nameMatcher, SEARCH_FROM } from "@/components/groups/nameSearch";
import type { GlyphName } from "@/components/ui/Glyph";
import { CheckRow, LinkRow, RowGroup } from "@/components/ui/Rows";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";

const MOST_SHOWN = 50;

interface ChoiceRowProps<Id> {
  title: string;
  icon: GlyphName;
  options: { id: Id; name: string }[];
  chosenId: Id;
  onChoose: (id: Id) => void;
}

/** A row that opens a sheet of options. There may be thousands, so the sheet shows some and searches all. */
export function ChoiceRow<Id extends string | null>(props: ChoiceRowProps<Id>): ReactNode {
  const { title, icon, options, chosenId, onChoose } = props;
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState("");
  const found = options.filter(nameMatcher(search));
  const close = (): void => {
    setOpen(false);
    setSearch("");
  };
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        detail={options.find(({ id }) => id === chosenId)?.name}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={close}>
        {options.length >= SEARCH_FROM && (
          <SearchField label="Search" value={search} onChangeText={setSearch} />
        )}
        {found.length === 0 ? (
          <Txt ink="muted">No name matches that.</Txt>
        ) : (
          <RowGroup>
            {found.slice(0, MOST_SHOWN).map(({ id, name }) => (
              <CheckRow
                key={String(id)}
                role="radio"
                title={name}
                checked={id === chosenId}
                onChange={() => {
                  onChoose(id);
                  close();
                }}
              />
            ))}
          </RowGroup>
        )}
        {found.length > MOST_SHOWN && <Txt ink="muted">Search to find the others.</Txt>}
      </Sheet>
    </>
  );
}
