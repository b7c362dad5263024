import { type ReactElement, type ReactNode } from "react";

import { Button } from "@/shared/components/button";
import { createMountedFlag } from "@/shared/overlays/mounted-flag";
import { Sheet } from "@/shared/overlays/sheet";

import { confirmDiscard } from "./discard-guard";

export const unsavedSheetFlag = createMountedFlag();

interface FormSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly submitLabel: string;
  readonly isDirty: boolean;
  readonly onSubmit: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet with one fixed action, which asks before it discards unsaved input. */
export function FormSheet({
  submitLabel,
  isDirty,
  onSubmit,
  onClose,
  ...props
}: FormSheetProps): ReactElement {
  unsavedSheetFlag.useHold(isDirty);
  return (
    <Sheet
      {...props}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
      isDragLocked={isDirty}
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
    />
  );
}
