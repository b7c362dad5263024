import { AppState } from "react-native";

function subscribeToAppState(isActive: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if ((state === "active") === isActive) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `listener` each time the app becomes active. Returns the function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState(true, listener);
}

/** Calls `listener` each time the app stops being active. Returns the function that unsubscribes. */
export function subscribeToBackground(listener: () => void): () => void {
  return subscribeToAppState(false, listener);
}
