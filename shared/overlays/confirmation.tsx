import { useEffect, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { Button } from "@/shared/components/button";
import { ListGroup } from "@/shared/components/list";
import { Text } from "@/shared/components/text";

import { Dialog } from "./dialog";

interface ConfirmationDetail {
  readonly label: string;
  readonly value: string;
}

interface Confirmation {
  readonly title: string;
  /** Shown as a list above `message`. */
  readonly details?: readonly ConfirmationDetail[];
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

/** For this long after an answer, the second tap of a double tap does not reach the screen. */
const TAP_BLOCK_DURATION_MS = 300;

const useConfirmationStore = create<{ confirmation: Confirmation | null; isBlockingTaps: boolean }>(
  () => ({ confirmation: null, isBlockingTaps: false }),
);

/** Asks one question above every screen and sheet, replacing any that is still open. */
export function requestConfirmation(confirmation: Confirmation): void {
  Keyboard.dismiss();
  useConfirmationStore.setState({ confirmation });
}

export function closeConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

function closeAfterTap(): void {
  useConfirmationStore.setState({ confirmation: null, isBlockingTaps: true });
  setTimeout(() => useConfirmationStore.setState({ isBlockingTaps: false }), TAP_BLOCK_DURATION_MS);
}

/** Reads the store rather than a rendered value, so that a double tap confirms once. */
function acceptConfirmation(): void {
  const { confirmation } = useConfirmationStore.getState();
  closeAfterTap();
  confirmation?.onConfirm();
}

function DetailRow({ label, value }: ConfirmationDetail): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.detail}>
      <Text variant="caption">{label}</Text>
      <Text variant="control">{value}</Text>
    </View>
  );
}

export function ConfirmationHost(): ReactElement | null {
  const { confirmation, isBlockingTaps } = useConfirmationStore();
  useEffect(() => closeConfirmation, []);
  if (!confirmation) {
    return isBlockingTaps ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
  }
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
  return (
    <Dialog
      title={title}
      onClose={closeConfirmation}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={acceptConfirmation}
          />
          <Button label={cancelLabel} variant="secondary" onPress={closeAfterTap} />
        </>
      }
    >
      {confirmation.details && (
        <ListGroup>
          {confirmation.details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </ListGroup>
      )}
      <Text color="muted">{message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ detail: { paddingHorizontal: 12, paddingVertical: 8 } });
