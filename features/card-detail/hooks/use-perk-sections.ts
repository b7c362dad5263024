import { useState } from "react";

import { useToday } from "@/core/store/hooks";
import { type PerkSummary } from "@/domain/wallet-summary";
import { type ListSection } from "@/shared/layout/grouped-list";

import {
  groupPerks,
  type GroupedPerk,
  type PerkGroup,
  type PerkGroupKey,
} from "../model/perk-groups";

export interface PerkSection extends PerkGroup, ListSection<GroupedPerk> {
  readonly key: PerkGroupKey;
  /** Undefined for a section that cannot be collapsed. */
  readonly isCollapsed: boolean | undefined;
  readonly toggleCollapsed: () => void;
}

type CollapsedByKey = Partial<Record<PerkGroupKey, boolean>>;

const INITIALLY_COLLAPSED: CollapsedByKey = { ignored: true, ended: true };

export function usePerkSections(perks: readonly PerkSummary[]): PerkSection[] {
  const [collapsedByKey, setCollapsedByKey] = useState(INITIALLY_COLLAPSED);
  return groupPerks(perks, useToday()).map((group) => {
    const isCollapsed = collapsedByKey[group.key];
    return {
      ...group,
      items: isCollapsed ? [] : group.perks,
      isCollapsed,
      toggleCollapsed: () => setCollapsedByKey({ ...collapsedByKey, [group.key]: !isCollapsed }),
    };
  });
}
