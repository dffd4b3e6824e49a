import type { Child, Person, ChildLinkKind } from "@shared/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { FormSection } from "@/components/ui/FormSection";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE, TARGET } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useRemoveParent } from "@/hooks/resources/children";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { ChildLinkSheet } from "./ChildLinkSheet";
import { parentRemovalQuestion, steppingDownQuestion } from "./childWords";
import { CoParentPicker } from "./CoParentPicker";

interface ParentsProps {
  child: Child;
  /** Runs the request after which the child is no longer the viewer's, and then leaves. */
  runAndLeave: (request: () => Promise<unknown>) => void;
}

export function Parents({ child, runAndLeave }: ParentsProps): ReactNode {
  const me = useMe();
  const largeText = useIsLargeText();
  const removeParent = useRemoveParent();
  const [picking, setPicking] = useState(false);
  const [linking, setLinking] = useState<ChildLinkKind>();
  const [longestStanding] = child.parents;
  const mayRemoveOthers = longestStanding?.id === me.id;

  const stepDown = async (): Promise<void> => {
    if (refuseIfOffline()) return;
    if (await askToConfirm(steppingDownQuestion(child)))
      runAndLeave(() => removeParent.send({ childId: child.id, userId: me.id }));
  };

  const remove = async (parent: Person): Promise<void> => {
    if (refuseIfOffline()) return;
    if (await askToConfirm(parentRemovalQuestion(child, parent)))
      removeParent.attempt({ childId: child.id, userId: parent.id });
  };

  const actionFor = (parent: Person): ReactNode => {
    const look = { look: "quietDestructive", compact: true } as const;
    if (parent.id === me.id)
      return (
        child.parents.length > 1 && (
          <ActionButton title="Step down" onPress={() => void stepDown()} {...look} />
        )
      );
    return (
      mayRemoveOthers && (
        <ActionButton
          title="Remove"
          label={`Remove ${parent.name}`}
          onPress={() => void remove(parent)}
          {...look}
        />
      )
    );
  };

  const whoRemoves = mayRemoveOthers ? "" : ` Only ${longestStanding?.name} can remove a parent.`;
  return (
    <FormSection title="Parents" explanation={`They edit this list and see every claim on it.${whoRemoves}`}>
      <RowGroup>
        {child.parents.map((parent) => (
          <View key={parent.id} style={styles.parent}>
            <View style={[styles.who, column.yielding]}>
              {!largeText && <PersonAvatar person={parent} size={36} />}
              <AppText kind="strong" style={column.yielding}>
                {parent.id === me.id ? `${parent.name} (you)` : parent.name}
              </AppText>
            </View>
            {actionFor(parent)}
          </View>
        ))}
        <LinkRow
          icon="person-add-outline"
          title="Add a co-parent"
          onPress={() => setPicking(!refuseIfOffline())}
        />
        <LinkRow
          icon="link-outline"
          title="Invite a co-parent by link"
          detail="For one who isn't in your groups"
          onPress={() => setLinking("co-parent")}
        />
        <LinkRow
          icon="happy-outline"
          title="Move to their own account"
          detail={`When ${child.name} is old enough to sign up`}
          onPress={() => setLinking("own-account")}
        />
      </RowGroup>
      {picking && <CoParentPicker child={child} onClose={() => setPicking(false)} />}
      {linking && <ChildLinkSheet child={child} kind={linking} onClose={() => setLinking(undefined)} />}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  parent: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingVertical: 6,
  },
  who: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: TARGET,
    paddingHorizontal: SPACE.lg,
  },
});
