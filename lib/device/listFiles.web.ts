/** A browser reads a download a moment after the click. */
const DOWNLOAD_MS = 30_000;

export function chooseListFile(): Promise<FormData | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  return new Promise((resolve) => {
    function finish(): void {
      const file = input.files?.[0];
      const form = new FormData();
      if (file) form.append("file", file);
      input.remove();
      resolve(file ? form : null);
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    // Safari tells of a choice only while the input is in the page.
    document.body.appendChild(input).click();
  });
}

export async function saveListFile(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** The app keeps none. */
export async function forgetListFiles(): Promise<void> {}
