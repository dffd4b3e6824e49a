import { router } from "expo-router";
import { randomKey } from "@/lib/device/randomKey";

/** Too long for an address, which names it by a key instead. */
let pasted: { key: string; text: string } | undefined;

/** With a text, the screen goes straight to its preview. */
export function openImport(ownerId: string, text?: string): void {
  pasted = text ? { key: randomKey(), text } : undefined;
  router.push({ pathname: "/import", params: { ownerId, ...(pasted && { paste: pasted.key }) } });
}

export const pastedText = (key: string | undefined): string =>
  pasted && pasted.key === key ? pasted.text : "";

export function forgetPastedText(): void {
  pasted = undefined;
}
