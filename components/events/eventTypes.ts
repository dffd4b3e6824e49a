import type { GroupEventType } from "@shared/api";
import type { Palette } from "@/constants/palette";

export const TYPE_LOOKS: Record<GroupEventType, { label: string; stripe: keyof Palette["decoration"] }> = {
  birthday: { label: "Birthday", stripe: "coral" },
  holiday: { label: "Holiday", stripe: "gold" },
  other: { label: "Other", stripe: "turquoise" },
};
