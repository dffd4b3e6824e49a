import type { MyClaim, Person } from "@shared/api";
import { countLeft, countTaken, fullClaimOf, ownPart } from "@shared/claim-parts";
import { LIMITS } from "@shared/limits";
import { useState, type ReactNode } from "react";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { LinkRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { StepperRow } from "@/components/ui/StepperRow";
import { useMe } from "@/context/session";
import { useChangeSettings } from "@/hooks/resources/account";
import { useChangeClaim } from "@/hooks/resources/claims";
import { changePreferences } from "@/lib/session/preferences";
import { ClaimNoteField } from "./ClaimNoteField";
import type { ClaimActions } from "./useClaimActions";
import { useFellowGivers } from "./usePartner";

function RememberPartnerRow({ person }: { person: Pick<Person, "id" | "name"> }): ReactNode {
  const { partnerId } = useMe();
  const changing = useChangeSettings();
  function remember(isPartner: boolean): void {
    changePreferences({ givesWithPartner: isPartner });
    changing.attempt({ partnerId: isPartner ? person.id : null });
  }
  return (
    <SwitchRow
      icon="heart-outline"
      title={`Usually give with ${person.name}`}
      detail="Claim then adds you both"
      checked={partnerId === person.id}
      onChange={remember}
    />
  );
}

/** How many the viewer takes, and with whom. All but the usual partner waits behind one row. */
export function GivingTogether({ held, actions }: { held: MyClaim; actions: ClaimActions }): ReactNode {
  const { item, recipient } = held;
  const wish = { ownerId: recipient.id, itemId: item.id };
  const claim = fullClaimOf(held);
  const changing = useChangeClaim();
  const { nearby, partner } = useFellowGivers(recipient);
  const [isUnfolded, setUnfolded] = useState(false);

  const part = ownPart(claim);
  const count = countTaken(part);
  const companion = part.length === 2 ? part.find(({ mine }) => !mine)?.giver : undefined;
  // The server adds nobody while a giver is anonymous to the viewer.
  const canAdd = claim.givers.every(({ mine, giver }) => mine || giver);
  const isAddable = ({ id }: Person): boolean =>
    canAdd && !claim.givers.some(({ giver }) => giver?.id === id);
  const others = nearby.filter((adult) => adult !== partner && isAddable(adult));
  const addingRow = (person: Person): ReactNode => (
    <LinkRow
      key={person.id}
      leading={<PersonAvatar person={person} size={36} />}
      title={`Give with ${person.name}`}
      chevron={false}
      busy={actions.addingId === person.id}
      onPress={() => actions.giveWith(held, person)}
    />
  );

  return (
    <>
      <RowGroup>
        {(item.quantity !== 1 || count > 1) && (
          <StepperRow
            title="How many you give"
            value={count}
            most={Math.min(count + countLeft(item.quantity, claim.givers), LIMITS.quantity)}
            onChange={(wanted) => changing.attempt({ ...wish, count: wanted })}
          />
        )}
        {partner && isAddable(partner) && addingRow(partner)}
        {companion && [partner, ...nearby].some((adult) => adult?.id === companion.id) && (
          <RememberPartnerRow person={companion} />
        )}
        {!isUnfolded && (
          <LinkRow
            icon="people-outline"
            title="Give together"
            detail="Add someone, or leave a note"
            onPress={() => setUnfolded(true)}
          />
        )}
        {isUnfolded && item.quantity === 1 && (
          <SwitchRow
            icon="people-outline"
            title="Let others join"
            detail="Anyone who can give it"
            checked={claim.open}
            onChange={(open) => changing.attempt({ ...wish, open })}
          />
        )}
      </RowGroup>
      {isUnfolded && <ClaimNoteField wish={wish} note={claim.note} />}
      {isUnfolded && others.length > 0 && (
        <FewOfMany searchLabel="Find someone to give with" choices={others}>
          {addingRow}
        </FewOfMany>
      )}
    </>
  );
}
