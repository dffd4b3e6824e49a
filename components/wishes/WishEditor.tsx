import { isGiverList, type Wish, type WishList } from "@shared/api";
import type { ReactNode } from "react";
import type { EditorParams } from "@/components/lists/addresses";
import { EmptyView } from "@/components/ui/EmptyView";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { Spinner } from "@/components/ui/Spinner";
import { useWishList } from "@/hooks/resources/lists";
import { useLatest } from "@/hooks/ui/useLatest";
import { editorTitle } from "./editorSubject";
import { WishForm } from "./WishForm";

const ideasOn = (list: WishList | undefined): Wish[] => (list && isGiverList(list) ? list.ideas : []);

export function WishEditor(params: EditorParams): ReactNode {
  const list = useWishList(params.ownerId);
  const isEdited = ({ id }: Wish): boolean => id === params.itemId;
  const owner = useLatest(list.data?.owner);
  const idea = useLatest(ideasOn(list.data).find(isEdited));
  const wish = useLatest(list.data?.items.find(isEdited));
  const item = idea ?? wish;
  const kind = idea ? "idea" : wish ? "wish" : (params.kind ?? "wish");
  if (owner && (item || !params.itemId)) return <WishForm subject={{ owner, kind, item }} />;

  return (
    <ModalScreen title={editorTitle(kind, params.itemId !== undefined)} backTo="/my-list">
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
