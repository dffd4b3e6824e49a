import type { ShownWishes } from "@shared/api";
import type { ReactNode } from "react";
import { Chips } from "@/components/ui/Chips";

export const SHOWS_WORDS = { all: "All my wishes", picked: "Only those I pick" } as const;

const OPTIONS = [
  { value: "all", label: SHOWS_WORDS.all },
  { value: "picked", label: SHOWS_WORDS.picked },
] as const;

export function ShowsChips(props: { value: ShownWishes; onChange: (shows: ShownWishes) => void }): ReactNode {
  return <Chips label="What this group sees" options={OPTIONS} {...props} />;
}
