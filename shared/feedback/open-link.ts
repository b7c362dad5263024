import { openURL } from "expo-linking";

import { showToast } from "./toast-store";

/** Opens `url` in the browser, or shows it if nothing can open it. */
export async function openLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showToast({ kind: "error", message: `Couldn’t open ${url}` });
  }
}
