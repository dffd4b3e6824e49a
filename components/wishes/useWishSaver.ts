import type { IdeaInput, WishInput } from "@shared/api";
import { useRef, useState } from "react";
import { useAddIdea, useAddWish, useChangeWishPhoto, useEditWish } from "@/hooks/resources/wishes";
import { failedWith, RequestFailure } from "@/lib/api/failure";
import type { EditorSubject } from "./editorSubject";

export interface Draft {
  fields: WishInput;
  /** For a new idea that is already bought. */
  claim?: IdeaInput["claim"];
  /** A picked photo's address, null to remove the photo, or left out to keep it. */
  photo?: string | null;
}

interface Stored {
  id: string;
  fields: WishInput;
}

const FIELDS = ["title", "url", "note", "priceText", "groupIds"] as const;

const comparable = (value: WishInput[keyof WishInput]): string =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : (value ?? null));

/** Only these are sent, so that a co-parent's edit of another field survives. */
export const changedFields = (before: Partial<WishInput>, after: Partial<WishInput>): Partial<WishInput> =>
  Object.fromEntries(
    FIELDS.filter((name) => comparable(before[name]) !== comparable(after[name])).map((name) => [
      name,
      after[name],
    ]),
  );

interface WishSaver {
  save: (draft: Draft) => Promise<void>;
  /** Whether the server has the item, or may have. */
  mayExist: boolean;
}

/** Saves in steps (create, edit, photo) and remembers how far it got, so that trying again never creates twice. */
export function useWishSaver({ owner, kind, item }: EditorSubject): WishSaver {
  const ownerId = owner.id;
  const addWish = useAddWish();
  const addIdea = useAddIdea();
  const editWish = useEditWish();
  const changePhoto = useChangeWishPhoto();
  const stored = useRef<Stored>(item && { id: item.id, fields: item });
  const unanswered = useRef<Draft>(undefined);
  const [mayExist, setMayExist] = useState(item !== undefined);

  async function create(latest: Draft): Promise<Stored> {
    // A creation whose reply was lost is repeated word for word, which the server recognises.
    const draft = unanswered.current ?? latest;
    const { fields, claim } = draft;
    const sending =
      kind === "idea" ? addIdea.send({ ownerId, ...fields, claim }) : addWish.send({ ownerId, ...fields });
    const { id } = await sending.catch((error: unknown) => {
      if (failedWith(error, "UNREACHABLE", "TIMEOUT", "BAD_REPLY")) {
        unanswered.current = draft;
        setMayExist(true);
      }
      throw error;
    });
    setMayExist(true);
    return { id, fields };
  }

  async function save(draft: Draft): Promise<void> {
    const { id, fields } = stored.current ?? (await create(draft));
    stored.current = { id, fields };
    const changes = changedFields(fields, draft.fields);
    if (Object.keys(changes).length > 0) await editWish.send({ ownerId, itemId: id, changes });
    stored.current = { id, fields: draft.fields };
    if (draft.photo === undefined) return;
    await changePhoto.send({ ownerId, itemId: id, uri: draft.photo }).catch((error: unknown) => {
      if (!(error instanceof RequestFailure) || ["OFFLINE", "CANCELLED"].includes(error.code)) throw error;
      throw new RequestFailure(error.code, `The ${kind} is saved, but its photo is not. ${error.message}`);
    });
  }

  return { save, mayExist };
}
