import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { useServices } from "@/core/services/services";
import { showToast } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";

export const MISSING_CARD_SUBJECT = "Earnback: missing card";

async function copyAddress(address: string): Promise<void> {
  const isCopied = await setStringAsync(address).catch(() => false);
  showToast(
    isCopied
      ? { kind: "success", message: "Address copied" }
      : { kind: "error", message: `Couldn’t copy it. The address is ${address}.` },
  );
}

async function openMailComposer(address: string, subject: string): Promise<void> {
  try {
    // No canOpenURL check: on Android 11 and later it can be false with a mail app installed.
    await openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
  } catch {
    requestConfirmation({
      title: "No mail app found",
      message: `You can write to us at ${address}`,
      confirmLabel: "Copy address",
      onConfirm: () => void copyAddress(address),
    });
  }
}

/** Returns the function that starts a mail to the publisher. Keep personal data out of `subject`. */
export function useSendMail(): (subject: string) => void {
  const { supportEmail } = useServices().publisher;
  return (subject) => void openMailComposer(supportEmail, subject);
}
