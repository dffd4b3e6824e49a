import type { ReactNode } from "react";
import { Loaded } from "@/components/ui/Loaded";
import { Portrait } from "@/components/ui/Portrait";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import { useChildren } from "@/hooks/children";
import { FormSection } from "../FormSection";
import type { Ticks } from "../useTicks";

/** Said before creating or joining, with the viewer's children to untick. */
export function WhatTheySee({ childTicks }: { childTicks: Ticks }): ReactNode {
  return (
    <FormSection
      title="What this group will see"
      explanation="Your name, your picture and your wishes, except any that you limit to other groups. Never your email address or your other groups."
    >
      <Loaded query={useChildren()}>
        {(children) =>
          children.length > 0 && (
            <RowGroup>
              {children.map((child) => {
                const tick = childTicks.bind(child.id);
                return (
                  <CheckRow
                    key={child.id}
                    title={child.name}
                    detail={tick.checked ? "Their name and wishes are shown" : "Not shown in this group"}
                    leading={<Portrait person={child} size={36} />}
                    {...tick}
                  />
                );
              })}
            </RowGroup>
          )
        }
      </Loaded>
    </FormSection>
  );
}
