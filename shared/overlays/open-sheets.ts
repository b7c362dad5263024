import { create } from "zustand";

/** The ids of the open sheets, the topmost last. */
const useOpenSheetStore = create<{ readonly sheetIds: readonly string[] }>(() => ({
  sheetIds: [],
}));

/** Counts the sheet with `sheetId` as open until the returned function is called. */
export function registerOpenSheet(sheetId: string): () => void {
  useOpenSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}

export function useIsSheetOpen(): boolean {
  return useOpenSheetStore(({ sheetIds }) => sheetIds.length > 0);
}

export function useSheetStatus(sheetId: string): "topmost" | "covered" | "closed" {
  return useOpenSheetStore(({ sheetIds }) => {
    if (sheetIds.at(-1) === sheetId) {
      return "topmost";
    }
    return sheetIds.includes(sheetId) ? "covered" : "closed";
  });
}
