import { create } from "zustand";

import { type LocalDate } from "@/domain/dates";
import { type PerkKey } from "@/domain/wallet";

export interface PerkSheetRequest extends PerkKey {
  /** The claim date to start on. Defaults to today. */
  readonly claimedOn?: LocalDate;
}

/** The Perk sheet is mounted once, above the navigator, and opened from anywhere. */
export const usePerkSheetStore = create<{ readonly request: PerkSheetRequest | null }>(() => ({
  request: null,
}));

export function openPerkSheet(request: PerkSheetRequest): void {
  usePerkSheetStore.setState({ request });
}

export function closePerkSheet(): void {
  usePerkSheetStore.setState({ request: null });
}
