import { useEffect, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { Button } from "@/shared/components/button";
import { Text } from "@/shared/components/text";

import { Dialog } from "./dialog";

interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Asks one question above every screen and sheet, replacing any that is still open. */
export function requestConfirmation(confirmation: Confirmation): void {
  Keyboard.dismiss();
  useConfirmationStore.setState({ confirmation });
}

export function closeConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

/** Reads the store rather than a rendered value, so that a double tap confirms once. */
function acceptConfirmation(): void {
  const { confirmation } = useConfirmationStore.getState();
  closeConfirmation();
  confirmation?.onConfirm();
}

export function ConfirmationHost(): ReactElement | null {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  useEffect(() => closeConfirmation, []);
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
  return (
    <Dialog title={title} onClose={closeConfirmation}>
      <Text color="$muted" marginBottom={8}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={acceptConfirmation}
      />
      <Button label={cancelLabel} variant="secondary" onPress={closeConfirmation} />
    </Dialog>
  );
}
