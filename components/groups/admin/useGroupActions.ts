import type { Group, GroupMember, Losses } from "@shared/api";
import { router } from "expo-router";
import { useMe } from "@/context/session";
import {
  useChangeRole,
  useDeleteGroup,
  useForeseeLosses,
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
  confirmDeletion: () => void;
  leave: () => void;
}

/** Each asks first, and says what will happen. `onAgreed` closes whatever offered the action. */
export function useGroupActions(group: Group, onAgreed?: () => void): GroupActions {
  const me = useMe();
  const isStillHere = useIsStillHere();
  const regenerateInvite = useRegenerateInvite(group.id);
  const removeMember = useRemoveMember(group.id);
  const changeRole = useChangeRole(group.id);
  const deleteGroup = useDeleteGroup(group.id);
  const foreseeLosses = useForeseeLosses(group.id);

  const askThen = (question: Question, act: () => void): void => {
    if (refuseIfOffline()) return;
    void askToConfirm(question).then((agreed) => {
      if (!agreed) return;
      onAgreed?.();
      act();
    });
  };

  /** The question names what the viewer would lose, which only the server can tell. */
  const askWithLosses = (
    asked: Parameters<typeof foreseeLosses.attempt>[0],
    questionOf: (losses: Losses) => Question,
    act: () => void,
  ): void => {
    if (!foreseeLosses.isPending)
      foreseeLosses.attempt(asked, (losses) => isStillHere() && askThen(questionOf(losses), act));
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

  const confirmDeletion = (toLeave: boolean): void =>
    askWithLosses(
      { userId: me.id, toDelete: !toLeave },
      (losses) => questions.deletionQuestion(group, losses),
      () =>
        // Asked as its only member, she has not agreed to take the group from someone who joins meanwhile.
        deleteGroup.attempt({ ifAlone: group.members.length === 1 }, () =>
          goHome(`${group.name} was deleted`),
        ),
    );

  return {
    confirmDeletion: () => confirmDeletion(false),
    regenerate: () => regenerateAfter(questions.REGENERATION_QUESTION),
    remove: (member) =>
      askWithLosses(
        { userId: member.id },
        (losses) => questions.removalQuestion(member, group, losses, localToday()),
        () => removeMember.attempt({ userId: member.id }, () => offerNewCode(member)),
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
    leave: () => {
      if (group.members.length === 1) return confirmDeletion(true);
      if (questions.isLastAdmin(group, me.id))
        return askThen(questions.SUCCESSOR_QUESTION, () =>
          router.navigate(groupPageAddress(group.id, "settings")),
        );
      let releases = false;
      const questionOf = (losses: Losses): Question =>
        questions.leavingQuestion(group, losses, (ticked) => (releases = ticked));
      askWithLosses({ userId: me.id }, questionOf, () => {
        // The menu that offered it has closed, so no row can show the progress.
        showToast(`Leaving ${group.name}…`);
        removeMember.attempt({ userId: me.id, purchases: releases ? "release" : undefined }, () =>
          goHome(`You left ${group.name}`),
        );
      });
    },
  };
}
