import type { WishList } from "@shared/api";
import { asOneLine, firstCharacters, readAbout } from "@shared/input/text";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { FormSheet } from "@/components/ui/FormSheet";
import { LinkedText } from "@/components/ui/LinkedText";
import { LinkRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useSetAbout } from "@/hooks/resources/lists";

type AboutProps = Pick<WishList, "owner" | "about">;

const FOLDED = { lines: 2, characters: 70 };

/** Sizes and tastes, above the wishes. A long text is folded, so that the wishes stay in view. */
export function AboutText({ owner, about }: AboutProps): ReactNode {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  if (!about) return null;
  const isLong = about.length > FOLDED.characters || about.split("\n").length > FOLDED.lines;
  return (
    <View style={[styles.about, { backgroundColor: palette.tint.child }]}>
      <View style={styles.words}>
        <AppText kind="badge" ink="child" numberOfLines={1}>{`About ${owner.name}`}</AppText>
        <LinkedText kind="detail" text={about} numberOfLines={isLong && !isOpen ? FOLDED.lines : undefined} />
      </View>
      {isLong && (
        <ActionButton
          title={isOpen ? "Less" : "More"}
          label={`${isOpen ? "Less" : "More"} about ${owner.name}`}
          look="neutral"
          compact
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  );
}

const titleFor = ({ type, name }: WishList["owner"]): string =>
  type === "child" ? `About ${name}` : "About me";

function AboutSheet({ owner, about, onClose }: AboutProps & { onClose: () => void }): ReactNode {
  const setAbout = useSetAbout(owner.id);
  const form = useTypedForm({
    readers: { about: readAbout },
    initial: { about },
    record: {
      kind: "about",
      id: owner.id,
      nameOf: () => titleFor(owner),
      update: (_id, _changes, values) => setAbout.send(values.about),
    },
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={titleFor(owner)} onClose={onClose}>
      <TextField
        label="Sizes and tastes"
        hint="Shown above the wishes, in every group."
        multiline
        autoFocus
        {...form.field("about")}
      />
    </FormSheet>
  );
}

/** Where an owner or a parent writes it. */
export function AboutRow({ owner, about }: AboutProps): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const start = firstCharacters(asOneLine(about ?? ""), 30);
  return (
    <>
      <LinkRow
        icon="person-outline"
        title={titleFor(owner)}
        detail={about ? start + (start.length < about.length ? "…" : "") : "Sizes and tastes, for givers"}
        onPress={() => setEditing(true)}
      />
      {isEditing && <AboutSheet owner={owner} about={about} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  about: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
