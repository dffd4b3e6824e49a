import { isGiverList, type WishList } from "@shared/api";
import { useState, type ReactNode } from "react";
import type { EditorParams } from "@/components/lists/addresses";
import { EmptyView } from "@/components/ui/EmptyView";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { Spinner } from "@/components/ui/Spinner";
import { useShownList } from "@/hooks/resources/lists";
import { editorTitle, type EditorSubject } from "./editorSubject";
import { WishForm } from "./WishForm";

function subjectIn(list: WishList, { itemId, kind }: EditorParams): EditorSubject | undefined {
  const { owner } = list;
  if (!itemId) return { owner, kind: kind ?? "wish" };
  const idea = isGiverList(list) && list.ideas.find(({ id }) => id === itemId);
  if (idea) return { owner, kind: "idea", item: idea };
  const wish = list.items.find(({ id }) => id === itemId);
  return wish && { owner, kind: "wish", item: wish };
}

/** Loads what is to be edited, and then holds on to it: no later refetch touches the form. */
export function WishEditor(params: EditorParams): ReactNode {
  const list = useShownList(params.ownerId);
  const [held, setHeld] = useState<EditorSubject>();
  const subject = held ?? (list.data && subjectIn(list.data, params));
  if (subject && !held) setHeld(subject);
  if (subject) return <WishForm subject={subject} />;

  return (
    <ModalScreen title={editorTitle(params.kind ?? "wish", params.itemId !== undefined)} backTo="/my-list">
      <Loaded query={list}>
        {() =>
          list.isFetching ? (
            <Spinner />
          ) : (
            <EmptyView
              icon="gift-outline"
              ink="muted"
              title="This is no longer on the list"
              message="It was deleted or marked as received."
            />
          )
        }
      </Loaded>
    </ModalScreen>
  );
}
