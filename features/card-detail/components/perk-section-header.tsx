import { type ReactElement } from "react";

import { formatCount } from "@/domain/money";
import { formatQuantity } from "@/domain/text";
import { Badge } from "@/shared/components/badge";
import { TextButton } from "@/shared/components/button";
import { Icon, IconTile } from "@/shared/components/icon";
import { ListRow, SectionHeader } from "@/shared/components/list";
import { Surface } from "@/shared/components/stack";
import { Touchable } from "@/shared/components/touchable";

import { type PerkSection } from "../hooks/use-perk-sections";
import { type PerkGroupKey } from "../model/perk-groups";

const SECTION_TITLES: Record<PerkGroupKey, string> = {
  credits: "Credits",
  certificates: "Awards",
  multiYear: "Every few years",
  upcoming: "Coming up",
  ignored: "Not tracked",
  ended: "No longer offered",
};

interface PerkSectionHeaderProps {
  readonly section: PerkSection;
  /** Undefined when the card cannot be edited. */
  readonly onAddCredit: (() => void) | undefined;
}

export function PerkSectionHeader({ section, onAddCredit }: PerkSectionHeaderProps): ReactElement {
  const { key, perks, isCollapsed, toggleCollapsed } = section;
  const title = SECTION_TITLES[key];
  if (isCollapsed !== undefined) {
    return (
      <Touchable
        aria-label={`${title}, ${formatQuantity(perks.length, "credit")}`}
        aria-expanded={!isCollapsed}
        onPress={toggleCollapsed}
      >
        <SectionHeader
          title={title}
          badge={<Badge tone="neutral" label={formatCount(perks.length)} />}
        >
          <Icon name={isCollapsed ? "chevron-down" : "chevron-up"} size={22} color="muted" />
        </SectionHeader>
      </Touchable>
    );
  }
  return (
    <>
      <SectionHeader title={title}>
        {key === "credits" && onAddCredit && (
          <TextButton
            icon="plus"
            label="Add"
            accessibilityLabel="Add a credit"
            onPress={onAddCredit}
          />
        )}
      </SectionHeader>
      {perks.length === 0 && (
        <Surface>
          <ListRow
            leading={<IconTile name="ticket-confirmation-outline" />}
            title="No recurring credits to track"
            subtitle={onAddCredit && "Have an offer on this card? Add it here."}
            onPress={onAddCredit}
          />
        </Surface>
      )}
    </>
  );
}
