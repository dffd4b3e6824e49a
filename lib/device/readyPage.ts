// Only the web has a page that shows before the app does.

export const groupNamedByPage = (_code: string | undefined): string | undefined => undefined;

export function takeOverReadyPage(): void {}
