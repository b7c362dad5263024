import { type ReactElement } from "react";

import { Button, TextButton } from "@/shared/components/button";
import { Text } from "@/shared/components/text";
import { Dialog } from "@/shared/overlays/dialog";

export type Destination = "directory" | "share-sheet";

interface DestinationDialogProps {
  readonly title: string;
  readonly onSelect: (destination: Destination) => void;
  readonly onClose: () => void;
}

export function DestinationDialog({
  title,
  onSelect,
  onClose,
}: DestinationDialogProps): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="muted" marginBottom={8}>
        Keep the file in a folder such as Documents, or send it to another app.
      </Text>
      <Button
        label="Save to a folder"
        icon="folder-outline"
        onPress={() => onSelect("directory")}
      />
      <Button
        label="Share"
        icon="share-variant-outline"
        variant="secondary"
        onPress={() => onSelect("share-sheet")}
      />
      <TextButton label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
