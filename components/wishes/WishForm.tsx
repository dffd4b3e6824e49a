import { readLink } from "@shared/input/link";
import { readNote, readPrice, readTitle } from "@shared/input/text";
import { useState, type ReactNode } from "react";
import { listAddress } from "@/components/lists/addresses";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { openOutside } from "@/lib/device/outsideLinks";
import { leaveScreen } from "@/lib/ui/navigation";
import { showToast } from "@/lib/ui/toast";
import { AudienceField } from "./AudienceField";
import { EditorFooter } from "./EditorFooter";
import { editorTitle, type EditorSubject } from "./editorSubject";
import { IdeaAudience, IdeaKindField } from "./IdeaFields";
import { PhotoField } from "./PhotoField";
import { changedFields, useWishSaver, type Draft } from "./useWishSaver";

const READERS = { title: readTitle, url: readLink, priceText: readPrice, note: readNote };

export function WishForm({ subject }: { subject: EditorSubject }): ReactNode {
  const { owner, kind, item } = subject;
  const { save, mayExist } = useWishSaver(subject);
  const [groupIds, setGroupIds] = useState(item?.groupIds ?? null);
  const [claim, setClaim] = useState<Draft["claim"]>();
  const [photo, setPhoto] = useState<Draft["photo"]>();
  const backTo = listAddress(owner.id);

  function finish(message: string): void {
    showToast(message);
    leaveScreen(backTo);
  }

  const form = useTypedForm({
    readers: READERS,
    initial: item,
    onSubmit: async (text) => {
      await save({ fields: kind === "wish" ? { ...text, groupIds } : text, claim, photo });
      finish(kind === "wish" ? "Wish saved" : "Idea saved");
    },
  });
  const link = readLink(form.texts.url);
  const url = link.ok && link.value;
  const changed =
    photo !== undefined || "groupIds" in changedFields({ groupIds: item?.groupIds }, { groupIds });

  return (
    <FormScreen
      title={editorTitle(kind, item !== undefined)}
      backTo={backTo}
      form={form}
      submitTitle="Save"
      changed={changed}
      footer={
        item && (
          <EditorFooter
            ownerId={owner.id}
            kind={kind}
            item={item}
            hasEdits={changed || form.isDirty}
            run={form.run}
            onDone={finish}
          />
        )
      }
    >
      {kind === "idea" && <IdeaAudience owner={owner} />}
      <TextField label="Title" placeholder="What is it?" autoFocus={!item} {...form.field("title")} />
      {kind === "idea" && !item && (
        <IdeaKindField owner={owner} claim={claim} onChange={setClaim} disabled={mayExist} />
      )}
      <TextField
        label="Link"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          url ? (
            <IconButton
              icon="open-outline"
              label="Open in the browser"
              ink="accent"
              onPress={() => openOutside(url)}
            />
          ) : null
        }
        {...form.field("url")}
      />
      <TextField label="Price" placeholder="Optional, such as 25 or 20–30" {...form.field("priceText")} />
      <TextField
        label="Note"
        placeholder="Size, colour, or where to find it"
        multiline
        {...form.field("note")}
      />
      <PhotoField savedPath={item?.photoUrl ?? null} choice={photo} onChange={setPhoto} />
      {kind === "wish" && <AudienceField owner={owner} groupIds={groupIds} onChange={setGroupIds} />}
    </FormScreen>
  );
}
