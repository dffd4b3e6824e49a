import { useState, type ReactNode } from "react";
import { AppText } from "./AppText";
import { nameMatcher, SEARCH_FROM } from "./nameSearch";
import { RowGroup } from "./Rows";
import { SearchField } from "./SearchField";

interface FewOfManyProps<Choice> {
  searchLabel: string;
  choices: Choice[];
  /** A row, with its key. */
  children: (choice: Choice) => ReactNode;
}

/** Rows to choose from inside a form or a sheet, where a list cannot scroll by itself. Search finds the rest. */
export function FewOfMany<Choice extends { name: string }>(props: FewOfManyProps<Choice>): ReactNode {
  const { searchLabel, choices, children } = props;
  const [search, setSearch] = useState("");
  const found = choices.filter(nameMatcher(search));
  const unseen = found.length - SEARCH_FROM;
  return (
    <>
      {(choices.length > SEARCH_FROM || search !== "") && (
        <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
      )}
      {found.length > 0 && <RowGroup>{found.slice(0, SEARCH_FROM).map(children)}</RowGroup>}
      {(unseen > 0 || found.length === 0) && (
        <AppText kind="detail" ink="muted">
          {unseen > 0 ? `Search to find the other ${unseen.toLocaleString("en")}.` : "No matches"}
        </AppText>
      )}
    </>
  );
}
