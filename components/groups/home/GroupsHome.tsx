import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ListPane } from "@/components/lists/ListPane";
import { NoticeBell } from "@/components/notices/NoticeBell";
import { EmailReminder } from "@/components/settings/EmailReminder";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { PlusButton } from "@/components/ui/IconButton";
import { Loaded } from "@/components/ui/Loaded";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsWide } from "@/components/ui/screenSize";
import { useMe } from "@/context/session";
import { useGroups } from "@/hooks/resources/groups";
import { usePeople } from "@/hooks/resources/people";
import { TwoPanes } from "../TwoPanes";
import { GroupsOverview } from "./GroupsOverview";

const startGroup = (): void => router.push("/new-group");

/** Beside a list, the round plus is that list's own. */
function NewGroupButton(): ReactNode {
  const button = { label: "Create a group", onPress: startGroup };
  return useIsWide() ? (
    <ActionButton title="Create" look="quiet" compact style={styles.create} {...button} />
  ) : (
    <PlusButton {...button} />
  );
}

function NoGroups(): ReactNode {
  return (
    <EmptyView
      icon="people-outline"
      title="Who do you swap gifts with?"
      message="Share wishes with family, friends or work. What is claimed stays a surprise."
    >
      <ActionButton title="Create a group" icon="add" onPress={startGroup} />
      <ActionButton
        title="Join with code"
        icon="key-outline"
        look="outline"
        onPress={() => router.push("/join")}
      />
    </EmptyView>
  );
}

export function GroupsHome({ personId }: { personId: string | undefined }): ReactNode {
  const me = useMe();
  const query = useGroups();
  const people = usePeople().data;
  const selectedId = people && !people.some(({ id }) => id === personId) ? undefined : personId;
  const hasGroups = Boolean(query.data?.length);
  return (
    <ScreenFrame title="Groups">
      {/* One's own list is the only one that can lie open on a shared tablet without spoiling a surprise. */}
      <TwoPanes personId={selectedId} resting={<ListPane ownerId={me.id} large />}>
        <ScreenHeader
          large
          title="Groups"
          actions={
            <>
              <NoticeBell />
              {hasGroups && <NewGroupButton />}
            </>
          }
        />
        <EmailReminder />
        <ScreenBody scroll={!hasGroups}>
          <Loaded query={query}>
            {(groups) =>
              hasGroups ? <GroupsOverview groups={groups} selectedId={selectedId} /> : <NoGroups />
            }
          </Loaded>
        </ScreenBody>
      </TwoPanes>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ create: { paddingHorizontal: 0 } });
