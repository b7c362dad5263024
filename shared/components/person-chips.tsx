import { type ReactElement } from "react";

import { type Person } from "@/domain/schemas/wallet";

import { Chip } from "./chip";

interface PersonChipsProps {
  readonly persons: readonly Person[];
  /** Null selects everyone. */
  readonly personId: string | null;
  readonly onChange: (personId: string | null) => void;
}

/** The chips of a filter by person, for use inside a `ChipScroller`. */
export function PersonChips({ persons, personId, onChange }: PersonChipsProps): ReactElement[] {
  return [{ id: null, name: "Everyone" }, ...persons].map(({ id, name }) => (
    <Chip key={id ?? ""} label={name} isSelected={id === personId} onPress={() => onChange(id)} />
  ));
}
