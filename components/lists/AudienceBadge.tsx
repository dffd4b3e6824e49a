import type { Audience } from "@shared/api";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { audienceMark, isPrivate } from "./listWords";

export function AudienceBadge({ audience }: { audience: Audience }): ReactNode {
  const icon = isPrivate(audience) ? "lock-closed-outline" : "people-outline";
  return <Tag text={audienceMark(audience) ?? ""} icon={icon} ink="warning" />;
}
