import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { ConfirmButtons } from "@/components/ui/ConfirmButtons";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/metrics";
import { useDeleteAccount } from "@/hooks/resources/account";
import { useChildren } from "@/hooks/resources/children";
import { refuseIfOffline } from "@/lib/api/connectivity";

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.consequence}>
      <Icon name={icon} size={20} ink="danger" />
      <AppText kind="detail" style={column.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** Says nothing of whether anyone has claimed this person's wishes. */
function Consequences(): ReactNode {
  const onlyMine = (useChildren().data ?? []).filter(({ parentIds }) => parentIds.length === 1);
  const named = onlyMine.length > 0 ? `: ${onlyMine.map(({ name }) => name).join(", ")}` : "";
  return (
    <>
      <Consequence icon="gift-outline" text="Your profile, wishes and photos are deleted." />
      <Consequence
        icon="bag-check-outline"
        text="Your claims are removed, even purchased ones, so others can claim those gifts."
      />
      <Consequence
        icon="people-outline"
        text="You leave every group. Where you are the only admin, the longest-standing member takes over. A group left empty is deleted; in the others, events you added stay."
      />
      <Consequence
        icon="happy-outline"
        text={`Children with no other parent are deleted with their lists${named}.`}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactNode {
  const deletion = useDeleteAccount();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <LinkRow
        icon="trash-outline"
        title="Delete account"
        destructive
        onPress={() => setAsking(!refuseIfOffline())}
      />
      <Sheet visible={isAsking} title="Delete your account?" onClose={() => setAsking(false)}>
        <AppText ink="muted">This can&apos;t be undone.</AppText>
        <Consequences />
        <ConfirmButtons
          confirmLabel="Delete my account"
          destructive
          busy={deletion.isPending}
          onConfirm={() => deletion.attempt()}
          onCancel={() => setAsking(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ consequence: { flexDirection: "row", gap: SPACE.md } });
