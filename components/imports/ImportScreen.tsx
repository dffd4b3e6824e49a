import { accept, reject, type Reader } from "@shared/input/reading";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { listAddress } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { FormScreen } from "@/components/ui/FormScreen";
import { TextField } from "@/components/ui/TextField";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { readDrafts } from "@/hooks/resources/imports";
import { wishListQuery } from "@/hooks/resources/lists";
import { appQueryClient } from "@/lib/api/queryCache";
import { chooseListFile } from "@/lib/device/listFiles";
import { showFailure } from "@/lib/ui/toast";
import { ImportPreview } from "./ImportPreview";
import { forgetPastedText, pastedText } from "./pastedList";
import { previewRows, type PreviewRow } from "./previewRows";

const readList: Reader<string> = (typed) =>
  typed.trim() ? accept(typed) : reject("Paste a list here, or choose a file.");

export function ImportScreen(): ReactNode {
  const me = useMe();
  const { ownerId = me.id, paste } = useLocalSearchParams<{ ownerId?: string; paste?: string }>();
  const [pasted] = useState(() => pastedText(paste));
  const [rows, setRows] = useState<PreviewRow[]>();

  async function preview(source: string | FormData): Promise<void> {
    const found = await readDrafts(source);
    // Afresh, since an earlier import whose reply was lost may be on it.
    const list = await appQueryClient.fetchQuery({ ...wishListQuery(ownerId), staleTime: 0 });
    setRows(previewRows(found, list.items));
  }
  const form = useTypedForm({
    readers: { text: readList },
    initial: { text: pasted },
    onSubmit: ({ text }) => preview(text),
  });

  const previewPasted = useEffectEvent(() => {
    forgetPastedText();
    if (pasted) form.submit();
  });
  useEffect(() => previewPasted(), []);

  async function previewFile(): Promise<void> {
    const file = await chooseListFile();
    if (!file) return;
    form.clearErrors();
    form.run(() => preview(file), { verb: "read" });
  }

  if (rows) return <ImportPreview ownerId={ownerId} rows={rows} onEdit={() => setRows(undefined)} />;
  // A preview saves nothing, so the text stays unsaved after one.
  const isDirty = form.texts.text.trim() !== "";
  return (
    <FormScreen
      title="Add a whole list"
      backTo={listAddress(ownerId)}
      form={{ ...form, isDirty }}
      submitTitle="Preview"
    >
      <TextField
        label="Your list"
        placeholder="One wish to a line, or cells copied from a spreadsheet"
        multiline
        style={styles.text}
        {...form.field("text")}
      />
      <ActionButton
        title="Choose a CSV or text file"
        look="outline"
        onPress={() => void previewFile().catch(showFailure)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160, maxHeight: 240 } });
