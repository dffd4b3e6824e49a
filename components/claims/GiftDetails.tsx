import { readPaid } from "@shared/input/paid";
import { useState, type ReactNode } from "react";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { ShortForm } from "@/components/ui/FormSheet";
import { CheckRow, LinkRow, RowGroup } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeGift } from "@/hooks/resources/gifts";
import { useToday } from "@/hooks/ui/useToday";
import { dateInWords } from "@/lib/wording/dateWords";
import { refOf, type GiftEntry } from "./giftEntries";
import { useGiftActions } from "./useGiftActions";
import { useOccasions } from "./useOccasions";

interface EditorProps {
  entry: GiftEntry;
  onDone: () => void;
}

function OccasionChoices({ entry, onDone }: EditorProps): ReactNode {
  const today = useToday();
  const changing = useChangeGift();
  const coming = useOccasions()(entry.recipient.id);
  const choices = [
    ...coming.map((occasion) => ({ name: occasion.title, occasion })),
    { name: "No occasion", occasion: null },
  ];
  const onItsDate = choices.filter(({ occasion }) => occasion?.date === entry.occasion?.date);
  // The same occasion may be another group's event.
  const chosen = onItsDate.find(({ name }) => name === entry.occasion?.title) ?? onItsDate[0];
  return (
    <FewOfMany searchLabel="Search occasions" choices={choices}>
      {(choice) => (
        <CheckRow
          key={choice.occasion?.eventId ?? "none"}
          role="radio"
          title={choice.name}
          detail={choice.occasion ? dateInWords(choice.occasion.date, today) : undefined}
          checked={choice === chosen}
          onChange={() =>
            changing.attempt({ gift: refOf(entry), changes: { occasion: choice.occasion } }, onDone)
          }
        />
      )}
    </FewOfMany>
  );
}

function PaidForm({ entry, onDone }: EditorProps): ReactNode {
  const changing = useChangeGift();
  const form = useTypedForm({
    readers: { paid: readPaid },
    initial: { paid: entry.paid },
    record: {
      kind: "paid",
      id: entry.key,
      nameOf: () => `What you paid for ${quoted(entry.title)}`,
      update: (_id, _changes, { paid }) => changing.send({ gift: refOf(entry), changes: { paid } }),
    },
    onDone,
  });
  return (
    <ShortForm form={form}>
      <TextField
        label="What you paid"
        hint="Only you see this. It counts in your totals."
        enterKeyHint="done"
        autoFocus
        {...form.field("paid")}
      />
    </ShortForm>
  );
}

/** The occasion and the amount, which only their giver sees, and "Mark as given". */
export function GiftDetails({ entry, onClose }: { entry: GiftEntry; onClose: () => void }): ReactNode {
  const { occasion, paid, given, claim } = entry;
  const today = useToday();
  const actions = useGiftActions();
  const hasOccasions = useOccasions()(entry.recipient.id).length > 0 || occasion !== null;
  const [editing, setEditing] = useState<"occasion" | "paid" | null>(null);
  const stop = (): void => setEditing(null);
  // A purchase that its owner has received is given, whatever its giver says.
  const isSettled = given && claim?.received && !claim.isIdea && claim.status === "purchased";

  if (editing === "occasion") return <OccasionChoices entry={entry} onDone={stop} />;
  if (editing === "paid") return <PaidForm entry={entry} onDone={stop} />;
  return (
    <RowGroup>
      {hasOccasions && (
        <LinkRow
          icon="calendar-outline"
          title={occasion ? `For ${occasion.title}` : "Choose an occasion"}
          detail={occasion ? dateInWords(occasion.date, today) : undefined}
          onPress={() => setEditing("occasion")}
        />
      )}
      <LinkRow
        icon="create-outline"
        title={paid ? `You paid ${paid}` : "What you paid"}
        onPress={() => setEditing("paid")}
      />
      {!isSettled && (
        <LinkRow
          icon={given ? "arrow-undo-outline" : "gift-outline"}
          title={given ? "Restore" : "Mark as given"}
          chevron={false}
          busy={actions.isBusy}
          onPress={() => actions.setGiven(entry, !given, onClose)}
        />
      )}
    </RowGroup>
  );
}
