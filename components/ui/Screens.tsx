import type { ReactNode } from "react";
import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type FrameProps = Omit<ScreenHeaderProps, "large"> & ScreenBodyProps;

/** The first screen of a tab, under a large title. */
export function TabScreen({ scroll, children, ...header }: Omit<FrameProps, "backTo">): ReactNode {
  return (
    <ScreenFrame title={header.title}>
      <ScreenHeader large {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </ScreenFrame>
  );
}

export function PushedScreen({ scroll, children, backTo = "/", ...header }: FrameProps): ReactNode {
  return (
    <ScreenFrame title={header.title}>
      <ScreenHeader backTo={backTo} {...header} />
      <ScreenBody scroll={scroll}>{children}</ScreenBody>
    </ScreenFrame>
  );
}
