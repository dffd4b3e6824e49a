import { readLink } from "@shared/input/link";
import type { ReactNode } from "react";
import { listAddress } from "@/components/lists/addresses";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useHandedOverChildId } from "@/context/session";
import { openOutside } from "@/lib/device/outsideLinks";
import { AudienceField } from "./AudienceField";
import { EditorFooter } from "./EditorFooter";
import { editorTitle, type EditorSubject } from "./editorSubject";
import { DoubleWarning, IdeaAudience, IdeaKindField } from "./IdeaFields";
import { withTitleTyped } from "./pastedTitle";
import { PhotoField } from "./PhotoField";
import { QuantityField } from "./QuantityField";
import { useWishForm } from "./useWishForm";

export function WishForm({ subject }: { subject: EditorSubject }): ReactNode {
  const { owner, kind, item } = subject;
  const form = useWishForm(subject);
  const { choices, choose } = form;
  const isChild = useHandedOverChildId() !== undefined;
  const link = readLink(form.texts.url);
  const url = link.ok && link.value;

  function typeTitle(typed: string): void {
    const changes = withTitleTyped(form.texts, typed);
    // The form keeps the whole text, to tell a typed title from one that was made of a link's words.
    form.field("title").onChangeText(typed);
    for (const name of ["title", "url", "priceText", "note"] as const)
      if (changes[name] !== undefined) form.setText(name, changes[name]);
  }

  return (
    <FormScreen
      title={editorTitle(kind, item !== undefined)}
      backTo={listAddress(owner.id)}
      form={form}
      submitTitle="Save"
      footer={
        item && (
          <EditorFooter ownerId={owner.id} kind={kind} item={item} hasEdits={form.isDirty} run={form.run} />
        )
      }
    >
      {kind === "idea" && <IdeaAudience owner={owner} />}
      <TextField
        label="Title"
        placeholder={url ? "Taken from the link, if left empty" : "What is it?"}
        autoFocus={!item}
        {...form.field("title")}
        onChangeText={typeTitle}
      />
      {kind === "idea" && !item && !form.mayExist && (
        <DoubleWarning ownerId={owner.id} title={form.texts.title} />
      )}
      {kind === "idea" && !item && (
        <IdeaKindField
          owner={owner}
          claim={choices.claim}
          onChange={(claim) => choose({ claim })}
          disabled={form.mayExist || form.isBusy}
        />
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
      {kind === "wish" && <QuantityField {...form.field("quantity")} />}
      <TextField
        label="Note"
        placeholder="Size, colour, or where to find it"
        multiline
        {...form.field("note")}
      />
      <PhotoField
        savedPath={item?.photoUrl ?? null}
        choice={choices.photo}
        onChange={(photo) => choose({ photo })}
      />
      {kind === "wish" && !isChild && (
        <AudienceField
          owner={owner}
          audience={choices.audience}
          onChange={(audience) => choose({ audience })}
        />
      )}
    </FormScreen>
  );
}
