import type { GroupEventType } from "@shared/api";
import type { IconName } from "@/components/ui/Icon";
import type { Ink } from "@/constants/palette";

/** An occasion has the colour of its event's stripe, in the shade that text can take. */
export const OCCASION_LOOKS: Record<GroupEventType, { ink: Ink; icon: IconName }> = {
  birthday: { ink: "accent", icon: "balloon-outline" },
  holiday: { ink: "warning", icon: "gift-outline" },
  other: { ink: "child", icon: "calendar-outline" },
};
