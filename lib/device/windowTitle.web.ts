/** The browser's history keeps titles after a sign-out, so they must name no person, group or gift. */
export function setWindowTitle(title: string): void {
  document.title = `${title} · Gift List`;
}
