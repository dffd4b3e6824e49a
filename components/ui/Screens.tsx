import type { ReactNode } from "react";
import { Page } from "./Page";
import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type FrameProps = Omit<ScreenHeaderProps, "large"> &
  ScreenBodyProps & {
    /** For the browser's tab and history, when the title is somebody's name. */
    windowTitle?: string;
  };

/** The first screen of a tab, under a large title. */
export function TabScreen({
  scroll,
  children,
  windowTitle,
  ...header
}: Omit<FrameProps, "backTo">): ReactNode {
  return (
    <Page title={windowTitle ?? header.title}>
      <ScreenHeader large {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </Page>
  );
}

export function PushedScreen({
  scroll,
  children,
  windowTitle,
  backTo = "/",
  ...header
}: FrameProps): ReactNode {
  return (
    <Page title={windowTitle ?? header.title}>
      <ScreenHeader backTo={backTo} {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </Page>
  );
}
