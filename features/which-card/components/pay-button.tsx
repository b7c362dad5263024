import { type ReactElement } from "react";

import { type CardReturn } from "@/domain/card-ranking";
import { Button } from "@/shared/components/button";

export interface PayButtonProps {
  readonly row: CardReturn;
  readonly onPay: (row: CardReturn) => void;
}

export function PayButton({ row, onPay }: PayButtonProps): ReactElement {
  const { isReadOnly } = row.card;
  return (
    <Button
      icon={isReadOnly ? "lock-outline" : "check"}
      label={isReadOnly ? "Unlock to record this" : "I paid with this card"}
      variant={isReadOnly ? "secondary" : "primary"}
      onPress={() => onPay(row)}
    />
  );
}
