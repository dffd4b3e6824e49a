import { priceIn } from "@shared/prices";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Chips } from "@/components/ui/Chips";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { PRICE_ORDERS, type PriceView } from "./priceView";

interface PriceSheetProps {
  view: PriceView;
  onChoose: (view: PriceView) => void;
  onClose: () => void;
}

export function PriceSheet({ view, onChoose, onClose }: PriceSheetProps): ReactNode {
  const [typed, setTyped] = useState([view.upTo?.amount, view.upTo?.currency].join(" ").trim());
  const [order, setOrder] = useState(view.order);
  const [error, setError] = useState<string>();

  function show(): void {
    const upTo = priceIn(typed);
    if (!upTo && typed.trim()) return setError("Enter an amount, such as 25.");
    onChoose({ upTo, order });
    onClose();
  }

  return (
    <Sheet visible title="Price" onClose={onClose}>
      <TextField
        label="Up to"
        hint="Shows what is still available within this amount."
        inputMode="decimal"
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={show}
      />
      <FieldGroup label="Order">
        <Chips label="Order" options={PRICE_ORDERS} value={order} onChange={setOrder} />
      </FieldGroup>
      <ActionButton title="Show" onPress={show} />
    </Sheet>
  );
}
