import { useState, type ReactNode } from "react";
import { FewOfMany } from "@/components/ui/FewOfMany";
import type { IconName } from "@/components/ui/Icon";
import { Loaded, type Loadable } from "@/components/ui/Loaded";
import { CheckRow, LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";

interface ChoiceRowProps<Id> {
  title: string;
  icon: IconName;
  options: Loadable<{ id: Id; name: string }[]>;
  /** Shown until the options have loaded. */
  knownName?: string;
  /** Tells options of one name apart. */
  detailOf?: (id: Id) => string | undefined;
  chosenId: Id;
  onChoose: (id: Id) => void;
}

/** A row that opens a sheet of options. */
export function ChoiceRow<Id extends string | null>(props: ChoiceRowProps<Id>): ReactNode {
  const { title, icon, options, knownName, detailOf, chosenId, onChoose } = props;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        detail={options.data?.find(({ id }) => id === chosenId)?.name ?? knownName}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Loaded query={options}>
          {(choices) => (
            <FewOfMany searchLabel="Search" choices={choices}>
              {({ id, name }) => (
                <CheckRow
                  key={String(id)}
                  role="radio"
                  title={name}
                  detail={detailOf?.(id)}
                  checked={id === chosenId}
                  onChange={() => {
                    onChoose(id);
                    setOpen(false);
                  }}
                />
              )}
            </FewOfMany>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
