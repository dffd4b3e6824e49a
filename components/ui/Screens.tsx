import type { ReactNode } from "react";
import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type FrameProps = Omit<ScreenHeaderProps, "large"> &
  ScreenBodyProps & {
    /** For a title that names someone, since a browser's history outlasts the session. */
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
    <ScreenFrame title={windowTitle ?? header.title}>
      <ScreenHeader large {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </ScreenFrame>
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
    <ScreenFrame title={windowTitle ?? header.title}>
      <ScreenHeader backTo={backTo} {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </ScreenFrame>
  );
}
