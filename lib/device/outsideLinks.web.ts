/** In a new tab, so that the list is still there on return. The shop is not told where the visitor came from. */
export function openOutside(url: string): void {
  window.open(url, "_blank", "noopener,noreferrer");
}
