import { copyText } from "./clipboard";

/** Desktop browsers and plain-http pages have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<void> {
  if (!navigator.share) return copyText(message, "Copied. Paste it into a message.");
  // Closing the sheet rejects.
  await navigator.share({ text: message }).catch(() => undefined);
}
