import type { Audience, IdeaInput, Wish, WishText } from "@shared/api";
import { readLink } from "@shared/input/link";
import { quantityAsTyped, readQuantity } from "@shared/input/quantity";
import { readNote, readPrice, readTitle } from "@shared/input/text";
import { useState } from "react";
import { listAddress, openEditor } from "@/components/lists/addresses";
import { useTypedForm, type TypedForm } from "@/hooks/mutations/useTypedForm";
import { readLinks } from "@/hooks/resources/linkDetails";
import { useAddIdea, useAddWish, useChangeWishPhoto, useEditWish } from "@/hooks/resources/wishes";
import { leaveScreen } from "@/lib/ui/navigation";
import { createStore } from "@/lib/utils/store";
import type { EditorSubject } from "./editorSubject";
import { quoted } from "./quoted";
import { withLinkTitle } from "./withLinkTitle";

const READERS = {
  title: readTitle,
  url: readLink,
  priceText: readPrice,
  quantity: readQuantity,
  note: readNote,
} satisfies Record<keyof WishText | "quantity", unknown>;

export interface WishChoices {
  /** One choice, because its parts must be sent together. */
  audience: Audience;
  /** For a new idea that is already bought. */
  claim: IdeaInput["claim"];
  /** A picked photo's address, null to remove the photo, or undefined to keep it. */
  photo: string | null | undefined;
}

export function useWishForm({ owner, kind, item }: EditorSubject): TypedForm<typeof READERS, WishChoices> {
  const ownerId = owner.id;
  const addWish = useAddWish();
  const addIdea = useAddIdea();
  const editWish = useEditWish();
  const changePhoto = useChangeWishPhoto();
  const audience = {
    groupIds: item?.groupIds ?? null,
    alsoGroupIds: item?.alsoGroupIds ?? [],
    inOtherGroups: item?.inOtherGroups ?? false,
  };
  const choices: WishChoices = { audience, claim: undefined, photo: undefined };

  // A store, since the tap that saves also sets it.
  const [typedTitle] = useState(() => createStore<string | undefined>(undefined));

  function readLinkOf(saved: Wish): Wish {
    readLinks(ownerId, [saved], typedTitle.get());
    return saved;
  }

  const form = useTypedForm({
    readers: READERS,
    initial: item && { ...item, quantity: quantityAsTyped(item.quantity) },
    choices,
    record: {
      kind: `${kind} for ${ownerId}`,
      id: item?.id,
      // The idea's recipient may be looking at the phone by the time it fails.
      nameOf: ({ title }) => (kind === "wish" ? quoted(title) : "Your idea"),
      reopen: () => openEditor({ ownerId, itemId: item?.id, ...(kind === "idea" && { kind }) }),
      create: ({ audience: { groupIds, alsoGroupIds }, claim, quantity, photo: _, ...text }, key) =>
        (kind === "idea"
          ? addIdea.send({ ownerId, ...text, claim }, key)
          : addWish.send({ ownerId, ...text, quantity, groupIds, alsoGroupIds }, key)
        ).then(readLinkOf),
      update: (itemId, { audience: chosen, ...text }) =>
        editWish
          .send({ ownerId, itemId, changes: { ...text, ...chosen } })
          .then((saved) => (text.url ? readLinkOf(saved) : saved)),
      attachment: {
        field: "photo",
        write: (itemId, { photo = null }) => changePhoto.send({ ownerId, itemId, uri: photo }),
        warning: `The ${kind} is saved, but its photo is not.`,
      },
    },
    message: kind === "wish" ? "Wish saved" : "Idea saved",
    onDone: () => leaveScreen(listAddress(ownerId)),
  });
  return withLinkTitle(form, typedTitle.set);
}
