import type { ReactNode } from "react";
import { Page } from "./Page";
import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type FrameProps = Omit<ScreenHeaderProps, "large"> & ScreenBodyProps;

/** The first screen of a tab, under a large title. */
export function TabScreen({ scroll, children, ...header }: Omit<FrameProps, "backTo">): ReactNode {
  return (
    <Page title={header.title}>
      <ScreenHeader large {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </Page>
  );
}

export function PushedScreen({ scroll, children, backTo = "/", ...header }: FrameProps): ReactNode {
  return (
    <Page title={header.title}>
      <ScreenHeader backTo={backTo} {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </Page>
  );
}
