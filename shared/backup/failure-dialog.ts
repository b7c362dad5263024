import { playHaptic } from "@/shared/feedback/haptics";
import { requestConfirmation } from "@/shared/overlays/confirmation";

/** iOS drops a dialog, picker or share sheet that is presented while another is closing. */
export const DISMISSAL_DURATION_MS = 500;

interface FailureDialog {
  readonly title: string;
  readonly message: string;
  readonly retryLabel?: string;
  readonly onRetry: () => void;
}

/** Shows an error until the user closes it or retries. */
export function showFailureDialog({
  retryLabel = "Try again",
  onRetry,
  ...text
}: FailureDialog): void {
  setTimeout(() => {
    playHaptic("error");
    requestConfirmation({
      ...text,
      confirmLabel: retryLabel,
      cancelLabel: "Close",
      onConfirm: () => setTimeout(onRetry, DISMISSAL_DURATION_MS),
    });
  }, DISMISSAL_DURATION_MS);
}
