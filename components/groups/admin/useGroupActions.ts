import type { Group, GroupMember } from "@shared/api";
import { router } from "expo-router";
import { useMe } from "@/context/session";
import {
  useChangeRole,
  useDeleteGroup,
  useRegenerateInvite,
  useRemoveMember,
} from "@/hooks/resources/groups";
import { useIsStillHere } from "@/hooks/ui/useIsStillHere";
import { localToday } from "@/hooks/ui/useToday";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm, type Question } from "@/lib/ui/confirmation";
import { leaveScreen } from "@/lib/ui/navigation";
import { showToast } from "@/lib/ui/toast";
import { backToGroups, groupAddress, groupPageAddress } from "../addresses";
import * as questions from "./questions";

export interface GroupActions {
  regenerate: () => void;
  remove: (member: GroupMember) => void;
  switchRole: (member: GroupMember) => void;
  dissolve: () => void;
  leave: (question: Question) => void;
}

/** Each asks first, and says what will happen. `onAgreed` closes whatever offered the action. */
export function useGroupActions(group: Group, onAgreed?: () => void): GroupActions {
  const me = useMe();
  const isStillHere = useIsStillHere();
  const regenerateInvite = useRegenerateInvite(group.id);
  const removeMember = useRemoveMember(group.id);
  const changeRole = useChangeRole(group.id);
  const deleteGroup = useDeleteGroup(group.id);

  const askThen = (question: Question, act: () => void): void => {
    if (refuseIfOffline()) return;
    void askToConfirm(question).then((agreed) => {
      if (!agreed) return;
      onAgreed?.();
      act();
    });
  };

  const goHome = (news: string): void => {
    if (isStillHere()) backToGroups();
    showToast(news);
  };

  const regenerateAfter = (question: Question): void =>
    askThen(question, () => regenerateInvite.attempt(undefined, () => showToast("The group has a new code")));

  const offerNewCode = (member: GroupMember): void => {
    const ask = (): void => regenerateAfter(questions.regenerationOffer(member));
    if (isStillHere()) ask();
    else showToast(`${member.name} was removed`, { label: "New code", onPress: ask });
  };

  const dissolve = (): void =>
    askThen(questions.deletionQuestion(group), () =>
      deleteGroup.attempt(undefined, () => goHome(`${group.name} was deleted`)),
    );

  return {
    dissolve,
    regenerate: () => regenerateAfter(questions.REGENERATION_QUESTION),
    remove: (member) =>
      askThen(questions.removalQuestion(member, group, localToday()), () =>
        removeMember.attempt(member.id, () => offerNewCode(member)),
      ),
    switchRole: (member) => {
      const userId = member.id;
      if (member.role === "member")
        return askThen(questions.promotionQuestion(member), () =>
          changeRole.attempt({ userId, role: "admin" }),
        );
      askThen(questions.demotionQuestion(member, userId === me.id), () =>
        changeRole.attempt(
          { userId, role: "member" },
          () => userId === me.id && isStillHere() && leaveScreen(groupAddress(group.id)),
        ),
      );
    },
    leave: (question) => {
      if (group.members.length === 1) return dissolve();
      if (questions.isLastAdmin(group, me.id))
        return askThen(questions.SUCCESSOR_QUESTION, () =>
          router.navigate(groupPageAddress(group.id, "settings")),
        );
      askThen(question, () => {
        // The menu that offered it has closed, so no row can show the progress.
        showToast(`Leaving ${group.name}…`);
        removeMember.attempt(me.id, () => goHome(`You left ${group.name}`));
      });
    },
  };
}
