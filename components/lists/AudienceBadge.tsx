import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { audienceMark } from "./listWords";

export function AudienceBadge({ groupIds }: { groupIds: string[] }): ReactNode {
  const icon = groupIds.length === 0 ? "lock-closed-outline" : "people-outline";
  return <Tag text={audienceMark(groupIds) ?? ""} icon={icon} ink="warning" />;
}
