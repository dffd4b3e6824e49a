import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The picker leaves its copies in the first folder. */
const FOLDERS = { chosen: "DocumentPicker", shared: "SharedLists" };

/** A form with the chosen file in its field `file`, or null. Any kind will do, so that the server can say why not. */
export async function chooseListFile(): Promise<FormData | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const form = new FormData();
  // React Native streams a file from its address, which the DOM's types do not know.
  form.append("file", { uri: asset.uri, name: "list", type: "application/octet-stream" } as unknown as Blob);
  return form;
}

/** Opens the share sheet, from which the file can be saved, sent or printed. */
export async function saveListFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, FOLDERS.shared, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function forgetListFiles(): Promise<void> {
  for (const name of Object.values(FOLDERS)) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
