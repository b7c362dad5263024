import { type ReactElement } from "react";

import { type CreditsView } from "@/core/navigation/routes";
import { type CardPerk } from "@/domain/held-cards";

/** The props of the list of each `CreditsView`. */
export interface CreditListProps {
  /** The perks that pass the filters. */
  readonly perks: readonly CardPerk[];
  /** Replaces the list's own empty state while a filter is active. */
  readonly noResults: ReactElement | undefined;
  readonly onViewChange: (view: CreditsView) => void;
}
